import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import type { Schemas } from '../../services/api/types';
import SetupChecklist from '../centers/SetupChecklist';

interface NoExamsYetProps {
  staffRole: Schemas['StaffRole'];
}

export default function NoExamsYet({ staffRole }: NoExamsYetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = staffRole === 'manager';

  return (
    <>
      <EmptyState
        icon={CalendarPlus}
        title={t('exams.empty.title')}
        message={t(`exams.empty.${staffRole}Message`)}
      >
        {isManager && (
          <Button
            label={t('exams.book')}
            isCompact
            onPress={() => navigation.navigate('BookExam', {})}
          />
        )}
      </EmptyState>
      {isManager && <SetupChecklist />}
    </>
  );
}
