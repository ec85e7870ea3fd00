import { useFormik, type FormikConfig, type FormikErrors, type FormikValues } from "formik";

interface FormOptions<Values> extends Pick<FormikConfig<Values>, "initialValues" | "validationSchema" | "validate"> {
  save: (values: Values) => Promise<unknown>;
}

/** A formik form that keeps what was typed when its save is refused, with the message as its `status`. */
export function useForm<Values extends FormikValues>({ save, ...config }: FormOptions<Values>) {
  return useFormik<Values>({
    ...config,
    async onSubmit(values, { setStatus, setErrors }) {
      setStatus(undefined);
      try {
        await save(values);
      } catch (error) {
        const { message, fields } = error as Error & { fields?: FormikErrors<Values> };
        setStatus(message);
        setErrors(fields ?? {});
      }
    },
  });
}
