import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconLabel from '../../components/IconLabel';
import Row from '../../components/Row';
import { formatClockTime } from '../../utils/time';

interface FreeStartTimesProps {
  startTimes: string[];
  timeZone: string;
  onSelect(startAt: string): void;
}

export default function FreeStartTimes({
  startTimes,
  timeZone,
  onSelect,
}: FreeStartTimesProps): ReactElement {
  const { t } = useTranslation();

  if (startTimes.length === 0) {
    return <IconLabel icon={CalendarX} label={t('booking.room.noFreeTime')} />;
  }
  return (
    <Row justify="space-between" canWrap>
      <AppText variant="small" color="textSecondary">
        {t('booking.room.freeAt')}
      </AppText>
      <Row canWrap style={styles.buttons}>
        {startTimes.map(startAt => {
          const time = formatClockTime(startAt, timeZone);
          return (
            <Button
              key={startAt}
              label={time}
              accessibilityLabel={t('booking.room.startAt', { time })}
              variant="secondary"
              isCompact
              onPress={() => onSelect(startAt)}
            />
          );
        })}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { flexShrink: 1 },
});
