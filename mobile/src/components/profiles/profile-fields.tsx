import { profileFormSchema, type Profile } from "@lab-tracker/core";
import { useFormikContext } from "formik";
import { FormChoice, FormDate, FormText } from "@/components/ui";
import { useForm } from "@/hooks/use-form";
import { today } from "@/lib/format";
import { optionsOf, PROFILE_KIND_LABELS, SEX_LABELS } from "@/lib/labels";

export type ProfileValues = Pick<Profile, "name" | "kind" | "birthDate" | "sex" | "species">;

/** The form behind ProfileFields. `save` is given clean values. */
export function useProfileForm(
  initial: Partial<ProfileValues>,
  save: (values: ProfileValues, initial: ProfileValues) => Promise<unknown>,
) {
  const { name = "", kind = "self", birthDate = null, sex = null, species = null } = initial;
  return useForm<ProfileValues>({
    initialValues: { name, kind, birthDate, sex, species },
    validationSchema: profileFormSchema,
    validate: ({ birthDate }) => (birthDate && birthDate > today() ? { birthDate: "This date is in the future." } : {}),
    save: (values, opened) =>
      save(
        {
          ...values,
          ...profileFormSchema.cast({ ...values, species: values.kind === "pet" ? values.species : null }),
        },
        opened,
      ),
  });
}

/** A person has a sex, and a pet a species. The first profile's kind is not asked. */
export function ProfileFields({ askKind = true }: { askKind?: boolean }) {
  const { values } = useFormikContext<ProfileValues>();
  return (
    <>
      <FormText name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      {askKind && <FormChoice name="kind" label="Kind" options={optionsOf(PROFILE_KIND_LABELS)} />}
      <FormDate name="birthDate" label="Birth date (optional)" optional max={today()} />
      {values.kind === "pet" ? (
        <FormText name="species" label="Species (optional)" placeholder="Dog, cat, horse…" />
      ) : (
        <FormChoice name="sex" label="Sex (optional)" options={optionsOf(SEX_LABELS)} />
      )}
    </>
  );
}
