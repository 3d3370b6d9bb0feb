import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../theme';
import AppText from '../AppText';
import Row from '../Row';

interface FieldErrorProps {
  message: string;
}

export default function FieldError({ message }: FieldErrorProps): ReactElement {
  const { tones } = useAppTheme();

  return (
    <Row style={styles.row}>
      <CircleAlert size={16} color={tones.danger.text} />
      <AppText role="alert" variant="small" tone="danger" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  message: { flex: 1 },
});
