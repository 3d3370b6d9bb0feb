import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Row from '../../components/Row';
import type { Schemas } from '../../services/api/types';
import { formatFullDate } from '../../utils/time';
import { getScoreBuckets, summarizeResults } from './resultStatistics';
import ScoreDistribution from './ScoreDistribution';

interface ResultSummaryCardProps {
  results: Schemas['Result'][];
  timeZone: string;
}

function Statistic({ value, label }: { value: string | number; label: string }): ReactElement {
  return (
    <View accessible style={styles.statistic}>
      <AppText variant="title" color="onHighlight">
        {value}
      </AppText>
      <AppText variant="caption" color="onHighlightSecondary">
        {label}
      </AppText>
    </View>
  );
}

export default function ResultSummaryCard({
  results,
  timeZone,
}: ResultSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { kind, publishedAtMs, passRatePercent, averageScore, passMark } =
    summarizeResults(results);

  return (
    <Card isHighlighted>
      <Row justify="space-between" canWrap>
        <Badge
          label={t(`results.kinds.${kind}`)}
          tone={kind === 'official' ? 'success' : 'review'}
          icon={kind === 'official' ? BadgeCheck : Clock}
        />
        <AppText variant="caption" color="onHighlightSecondary">
          {t('results.publishedOn', { date: formatFullDate(publishedAtMs, timeZone) })}
        </AppText>
      </Row>
      <Row align="flex-start" canWrap>
        <Statistic value={`${passRatePercent}%`} label={t('results.passRate')} />
        <Statistic value={averageScore} label={t('results.averageScore')} />
        <Statistic value={passMark ?? t('results.passMarkVaries')} label={t('results.passMark')} />
      </Row>
      <ScoreDistribution buckets={getScoreBuckets(results)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1 },
});
