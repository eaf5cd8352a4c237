import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** The props of every field that takes a person's name. */
export const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'given-name',
  autoCorrect: false,
  enterKeyHint: 'done',
  placeholder: 'What the group calls you',
} satisfies Partial<TextFieldProps>;

/** A TextField bound to a field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          {...props}
        />
      )}
    />
  );
}
