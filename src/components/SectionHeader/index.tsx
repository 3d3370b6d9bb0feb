import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../AppText';
import Row from '../Row';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export default function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" canWrap>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
