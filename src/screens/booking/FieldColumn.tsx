import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface FieldColumnProps {
  /** The width that the field needs at the default font size. */
  baseWidth: number;
  children: ReactNode;
}

/** Shares a wrapping `Row` with other fields, and moves to the next line when it does not fit. */
export default function FieldColumn({ baseWidth, children }: FieldColumnProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.column, { flexBasis: baseWidth * fontScale, flexGrow: baseWidth }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1 },
});
