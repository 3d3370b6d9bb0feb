import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useActionState } from '../../hooks/useActionState';
import type { Schemas } from '../../services/api/types';
import { countAttendance } from '../../utils/attendance';
import SyncAttentionNotice from '../sync/SyncAttentionNotice';
import MarkRestButton from './MarkRestButton';

interface AttendanceFooterProps {
  exam: Schemas['Exam'];
  roster: Schemas['Candidate'][];
}

/** The sync notice is here, because above the list it would move the rows between two taps. */
export default function AttendanceFooter({ exam, roster }: AttendanceFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canMark = !useActionState(exam, 'markAttendance').isDisabled && roster.length > 0;

  return (
    <>
      <SyncAttentionNotice hasMargins={false} />
      <Row align="stretch" canWrap>
        {canMark && (
          <MarkRestButton
            exam={exam}
            unmarkedCount={countAttendance(roster).unknown}
            style={styles.button}
          />
        )}
        <Button label={t('common.done')} style={styles.button} onPress={navigation.goBack} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '44%' },
});
