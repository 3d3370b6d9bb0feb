import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import ListCardItem from '../../components/ListCardItem';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import type { Schemas } from '../../services/api/types';
import type { MarkedAttendance } from '../../store/queueStore';
import { formatIdDocument } from '../../utils/idDocument';
import { joinWithDots } from '../../utils/text';
import { formatMinutes } from '../../utils/time';
import { ATTENDANCE_OPTIONS } from './attendanceOptions';
import AttendanceToggle from './AttendanceToggle';

export type MarkHandler = (candidate: Schemas['Candidate'], attendance: MarkedAttendance) => void;

interface AttendanceRowProps {
  candidate: Schemas['Candidate'];
  index: number;
  rowCount: number;
  isDisabled: boolean;
  onMark: MarkHandler;
}

function AttendanceRow({
  candidate,
  index,
  rowCount,
  isDisabled,
  onMark,
}: AttendanceRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, seatNumber, registered, extraTimeMin = 0 } = candidate;
  const subtitle = joinWithDots(
    seatNumber !== undefined && t('common.seatNumber', { seatNumber }),
    registered ? formatIdDocument(candidate) : t('attendance.notRegistered'),
  );

  return (
    <ListCardItem index={index} itemCount={rowCount}>
      <ListRow
        title={name}
        subtitle={subtitle}
        trailing={
          <Row role="radiogroup" aria-label={name} style={styles.toggles}>
            {ATTENDANCE_OPTIONS.map(option => (
              <AttendanceToggle
                key={option.attendance}
                option={option}
                candidateName={name}
                isSelected={candidate.attendance === option.attendance}
                isDisabled={isDisabled}
                onPress={() => onMark(candidate, option.attendance)}
              />
            ))}
          </Row>
        }
      >
        {extraTimeMin > 0 && (
          <AppText variant="caption" tone="info">
            {t('attendance.extraTime', { duration: formatMinutes(extraTimeMin) })}
          </AppText>
        )}
      </ListRow>
    </ListCardItem>
  );
}

const styles = StyleSheet.create({
  toggles: { gap: 6 },
});

export default memo(AttendanceRow);
