import type { FormikProps } from 'formik';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values> extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  /** The result of `useFormik`. A prop, because context does not reach into a sheet. */
  form: Pick<FormikProps<Values>, 'getFieldMeta' | 'setFieldValue' | 'setFieldTouched' | 'values' | 'submitCount'>;
  name: keyof Values & string;
}

/** Shows its error after a submit, or once it has been filled in and left. The schema's messages are shown as they are. */
export function FormField<Values>({ form, name, onBlur, ...field }: FormFieldProps<Values>) {
  const { value, error, touched } = form.getFieldMeta<string | undefined>(name);
  // Flagging a field that was only passed through would move the button that the user is about to press.
  const judged = form.submitCount > 0 || (touched && Boolean(value));
  return (
    <TextField
      {...field}
      value={value ?? ''}
      error={judged ? error : undefined}
      onChangeText={(text) => void form.setFieldValue(name, text)}
      onBlur={(event) => {
        void form.setFieldTouched(name);
        onBlur?.(event);
      }}
    />
  );
}
