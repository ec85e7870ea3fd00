import { useFormik, type FormikConfig, type FormikErrors, type FormikValues } from "formik";
import { useState } from "react";

interface FormOptions<Values> extends Pick<FormikConfig<Values>, "initialValues" | "validationSchema" | "validate"> {
  /** `initial` is what the form opened with, so that an edit can send only what the user changed. */
  save: (values: Values, initial: Values) => Promise<unknown>;
}

/** A formik form that keeps what was typed when its save is refused, with the message as its `status`. */
export function useForm<Values extends FormikValues>({ save, ...config }: FormOptions<Values>) {
  const [initial] = useState(config.initialValues);
  const [saved, setSaved] = useState(false);
  const form = useFormik<Values>({
    ...config,
    initialValues: initial,
    async onSubmit(values, { setStatus, setErrors }) {
      setStatus(undefined);
      try {
        await save(values, initial);
        setSaved(true);
      } catch (error) {
        const { message, fields } = error as Error & { fields?: FormikErrors<Values> };
        setStatus(message);
        setErrors(fields ?? {});
      }
    },
  });
  return { ...form, saved };
}
