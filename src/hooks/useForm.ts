import { useFormik } from 'formik';
import { useState } from 'react';
import type { z } from 'zod';
import { getErrorMessage, RequestError } from '../services/api/RequestError';

type FieldErrors = Record<string, string | undefined>;
type FieldName<Values> = keyof Values & string;
type TextFieldName<Values> = {
  [Name in FieldName<Values>]: Values[Name] extends string ? Name : never;
}[FieldName<Values>];

interface FormOptions<Values, Output> {
  initialValues: Values;
  schema: z.ZodType<Output>;
  /** Receives the schema's output. A thrown error is shown in the form, which keeps its input. */
  onSubmit(output: Output): Promise<unknown>;
}

export interface FormStatus {
  isDirty: boolean;
  isSubmitting: boolean;
  /** The number of finished submits, successful or not. */
  submitCount: number;
  /** The last submit's error, unless a field shows it. */
  error: string | undefined;
  submitForm(): Promise<void>;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  updateValues(changes: Partial<Values>): void;
  resetForm(): void;
  /** Returns the props of a `TextField`. */
  getTextProps(name: TextFieldName<Values>): {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
  };
  /** Returns the props of any other field. */
  getFieldProps<Name extends FieldName<Values>>(
    name: Name,
  ): { value: Values[Name]; error: string | undefined; onChange(value: Values[Name]): void };
}

function validateValues(schema: z.ZodType, values: unknown): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    fieldErrors[String(issue.path[0])] ??= issue.message;
  }
  return fieldErrors;
}

/** Formik with zod validation. Errors appear after the first submit, including the server's. */
export function useForm<Values extends object, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const [submitCount, setSubmitCount] = useState(0);
  const [submitError, setSubmitError] = useState<unknown>(null);

  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validate: values => validateValues(schema, values),
    onSubmit: values => onSubmit(schema.parse(values)).catch(setSubmitError),
  });

  const serverErrors =
    (submitError instanceof RequestError && submitError.details.fieldErrors) || {};
  const isErrorShownByField = Object.keys(serverErrors).some(name => name in formik.values);
  const fieldErrors: FieldErrors =
    formik.submitCount > 0 ? { ...serverErrors, ...validateValues(schema, formik.values) } : {};

  function updateValues(changes: object): void {
    setSubmitError(null);
    for (const [name, value] of Object.entries(changes)) {
      void formik.setFieldValue(name, value);
    }
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submitCount,
    error: submitError && !isErrorShownByField ? getErrorMessage(submitError) : undefined,
    updateValues,
    resetForm: () => formik.resetForm(),
    async submitForm() {
      if (formik.isSubmitting) {
        return;
      }
      setSubmitError(null);
      await formik.submitForm();
      setSubmitCount(count => count + 1);
    },
    getTextProps: name => ({
      value: String(formik.values[name]),
      error: fieldErrors[name],
      onChangeText: text => updateValues({ [name]: text }),
    }),
    getFieldProps: name => ({
      value: formik.values[name],
      error: fieldErrors[name],
      onChange: value => updateValues({ [name]: value }),
    }),
  };
}
