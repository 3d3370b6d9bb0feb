import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import Illustration from '../Illustration';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Illustration icon={icon} />
      <Column gap="sm">
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl, paddingVertical: 20 },
});
