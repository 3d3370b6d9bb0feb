import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import { spacing } from '../../theme';

interface AttentionCardProps {
  icon: LucideIcon;
  title: string;
  examTitle: string;
  message: string;
  actions: { label: string; accessibilityLabel?: string; onPress(): void }[];
  /** Shown between the message and the actions. */
  children?: ReactNode;
}

export default function AttentionCard({
  icon,
  title,
  examTitle,
  message,
  actions,
  children,
}: AttentionCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone="danger" />
        <Column flex={1}>
          <AppText variant="caption" color="textSecondary">
            {examTitle}
          </AppText>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="small" color="textSecondary">
            {message}
          </AppText>
        </Column>
      </Row>
      {children}
      <Row canWrap>
        {actions.map(action => (
          <Button
            key={action.label}
            variant="secondary"
            isCompact
            style={styles.action}
            {...action}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.sm },
});
