import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import i18next from '../../i18n';
import { spacing, useAppTheme } from '../../theme';
import type { ScoreBucket } from './resultStatistics';

const MAX_BAR_HEIGHT = 66;

interface ScoreDistributionProps {
  buckets: ScoreBucket[];
}

function formatAxisLabel({ minScore, maxScore }: ScoreBucket): string {
  const bucketWidth = maxScore - minScore + 1;
  if (bucketWidth === 1) {
    return String(minScore);
  }
  const labelKey = bucketWidth === 10 ? 'tensLabel' : 'rangeLabel';
  return i18next.t(`results.distribution.${labelKey}`, { minScore });
}

function ChartLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText
      variant="caption"
      color="onHighlightSecondary"
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}

/** A histogram. In a bucket that spans the pass mark, passes are stacked on fails. */
export default function ScoreDistribution({ buckets }: ScoreDistributionProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const heightPerResult = MAX_BAR_HEIGHT / Math.max(...buckets.map(bucket => bucket.totalCount));
  const bucketDescriptions = buckets.map(({ minScore, maxScore, totalCount }) =>
    t('results.distribution.bucket', { minScore, maxScore, count: totalCount }),
  );

  function renderBar({ totalCount, passedCount }: ScoreBucket): ReactElement {
    const height = totalCount * heightPerResult;
    return (
      <View style={[styles.bar, { height, backgroundColor: palette.highlightTrack }]}>
        <View style={{ flex: passedCount, backgroundColor: palette.accent }} />
        <View
          style={[
            styles.failedSegment,
            { flex: totalCount - passedCount, backgroundColor: palette.onHighlightSecondary },
          ]}
        />
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('results.distribution.label', { buckets: bucketDescriptions.join(' ') })}
      style={styles.chart}
    >
      {buckets.map(bucket => (
        <Column key={bucket.minScore} flex={1} gap="xs">
          <ChartLabel text={String(bucket.totalCount)} />
          {renderBar(bucket)}
          <ChartLabel text={formatAxisLabel(bucket)} />
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -3 },
  bar: { minHeight: 2, marginHorizontal: 3, borderRadius: spacing.xs, overflow: 'hidden' },
  failedSegment: { opacity: 0.5 },
});
