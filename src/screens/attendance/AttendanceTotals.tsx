import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import type { Schemas } from '../../services/api/types';
import { radii, spacing, useAppTheme } from '../../theme';
import type { AttendanceCounts } from '../../utils/attendance';
import type { AttendanceFilter } from './useRosterFilter';

const ATTENDANCE_VALUES: Schemas['Attendance'][] = ['present', 'absent', 'unknown'];

interface AttendanceTotalsProps {
  counts: AttendanceCounts;
  filter: AttendanceFilter;
  onSelectFilter(filter: AttendanceFilter): void;
}

/** Pressing a total filters the list; pressing it again shows everyone. */
export default function AttendanceTotals({
  counts,
  filter,
  onSelectFilter,
}: AttendanceTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { palette, tones } = useAppTheme();
  const barColors = {
    present: tones.success.text,
    absent: tones.danger.text,
    unknown: palette.surfaceVariant,
  };

  function renderTotal(attendance: Schemas['Attendance']): ReactElement {
    const isSelected = attendance === filter;
    const label = t(`common.attendance.${attendance}`);
    return (
      <Touchable
        key={attendance}
        role="tab"
        aria-label={t('attendance.totalLabel', { attendance: label, count: counts[attendance] })}
        aria-selected={isSelected}
        onPress={() => onSelectFilter(isSelected ? undefined : attendance)}
        style={[styles.total, { backgroundColor: isSelected ? palette.selected : palette.surface }]}
      >
        <AppText
          variant="title"
          color={isSelected ? 'onSelected' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {counts[attendance]}
        </AppText>
        <AppText
          variant="caption"
          color={isSelected ? 'onSelected' : 'textSecondary'}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <Row role="tablist" align="stretch" style={styles.totals}>
        {ATTENDANCE_VALUES.map(renderTotal)}
      </Row>
      <Row style={styles.bar}>
        {ATTENDANCE_VALUES.filter(attendance => counts[attendance] > 0).map(attendance => (
          <View
            key={attendance}
            style={[
              styles.segment,
              { flex: counts[attendance], backgroundColor: barColors[attendance] },
            ]}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.xs },
  totals: { gap: 0 },
  total: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: 6, borderRadius: radii.chip },
  bar: { gap: 2, marginTop: 2, marginHorizontal: spacing.sm, marginBottom: spacing.sm },
  segment: { height: 6, minWidth: 6, borderRadius: radii.full },
});
