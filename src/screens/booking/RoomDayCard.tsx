import type { UseQueryResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconLabel from '../../components/IconLabel';
import type { TimeSlot } from '../../hooks/queries/useBooking';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import { formatTimeRange, MINUTE_MS } from '../../utils/time';
import DayTimeline from './DayTimeline';
import FreeStartTimes from './FreeStartTimes';
import { getTimelineLayout } from './timelineLayout';

interface RoomDayCardProps {
  query: UseQueryResult<Schemas['RoomAvailability']>;
  timeSlot: TimeSlot;
  timeZone: string;
  hasClash: boolean;
  onSelectStart(startAt: string): void;
}

export default function RoomDayCard({
  query,
  timeSlot,
  timeZone,
  hasClash,
  onSelectStart,
}: RoomDayCardProps): ReactElement {
  const { t } = useTranslation();
  const { startAt, durationMin } = timeSlot;
  const endAt = Date.parse(startAt) + durationMin * MINUTE_MS;
  const exams = query.data?.exams ?? [];

  function renderStatus(): ReactElement {
    if (query.isPending || query.isPlaceholderData) {
      return <IconLabel icon={Clock} label={t('booking.room.checking')} />;
    }
    if (!query.data) {
      return <IconLabel icon={CloudOff} label={t('booking.room.checkFailed')} />;
    }
    if (hasClash) {
      return (
        <FreeStartTimes
          startTimes={query.data.freeStartTimes}
          timeZone={timeZone}
          onSelect={onSelectStart}
        />
      );
    }
    const timeRange = formatTimeRange(startAt, endAt, timeZone);
    return (
      <IconLabel icon={CircleCheck} color="text" label={t('booking.room.free', { timeRange })} />
    );
  }

  return (
    <Card style={styles.card}>
      <DayTimeline
        layout={getTimelineLayout({ startAt, endAt }, exams, timeZone)}
        hasClash={hasClash}
      />
      {renderStatus()}
      {exams.map(exam => (
        <AppText key={exam.id} variant="caption" color="textSecondary">
          {t('booking.room.booked', {
            timeRange: formatTimeRange(exam.startAt, exam.endAt, timeZone),
            productTitle: exam.productTitle,
          })}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
});
