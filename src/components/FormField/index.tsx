import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import FieldError from '../FieldError';
import { FormScrollContext } from './FormScrollContext';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Marks the control as invalid when its message is shown elsewhere. */
  hasError?: boolean;
}

interface FormFieldProps extends Partial<Omit<FieldProps, 'hasError'>> {
  children: ReactNode;
}

/** Puts a label above a control and its hint or error below. */
export default function FormField({ label, hint, error, children }: FormFieldProps): ReactElement {
  const formScroll = useContext(FormScrollContext);
  const fieldRef = useRef<View>(null);

  useEffect(() => {
    if (error && fieldRef.current) {
      formScroll?.revealError(fieldRef.current, error);
    }
  }, [error, formScroll]);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="small" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
