import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Row from '../../components/Row';
import type { Schemas } from '../../services/api/types';

interface ResultScoreProps {
  result: Schemas['Result'];
}

export default function ResultScore({ result }: ResultScoreProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row>
      <AppText variant="heading">{result.score}</AppText>
      <View style={styles.badge}>
        <Badge
          label={t(result.passed ? 'results.pass' : 'results.fail')}
          tone={result.passed ? 'success' : 'danger'}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // One width for both labels aligns the scores of a list.
  badge: { minWidth: 48, alignItems: 'center' },
});
