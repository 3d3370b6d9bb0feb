import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import TextField, { type TextFieldProps } from '../../components/TextField';

/** Starts two lines high, so the signature stays in view, and grows with its text. */
export default function ReportTextField(props: TextFieldProps): ReactElement {
  return <TextField multiline style={styles.input} {...props} />;
}

const styles = StyleSheet.create({
  input: { minHeight: 68 },
});
