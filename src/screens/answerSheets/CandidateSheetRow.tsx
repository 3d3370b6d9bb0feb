import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import type { CandidateSheet } from '../../services/answerSheets/candidateSheets';
import { describeSheet } from './describeSheet';
import SheetStatusBadge from './SheetStatusBadge';

interface CandidateSheetRowProps {
  entry: CandidateSheet;
}

export default function CandidateSheetRow({ entry }: CandidateSheetRowProps): ReactElement {
  const { navigate } = useNavigation();
  const { id: candidateId, examId, name } = entry.candidate;

  return (
    <ListRow
      title={name}
      subtitle={describeSheet(entry)}
      leading={<Avatar name={name} />}
      trailing={entry.pageCount > 0 ? <SheetStatusBadge entry={entry} /> : undefined}
      onPress={() => navigate('AnswerSheet', { examId, candidateId })}
    />
  );
}
