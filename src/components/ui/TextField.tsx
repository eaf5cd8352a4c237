import { type ReactNode, useState } from 'react';

import { Field } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...props }: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
    </Field>
  );
}
