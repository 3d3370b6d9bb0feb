import type { ReactElement } from 'react';
import TextField, { type TextFieldProps } from '../TextField';

export default function EmailField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
