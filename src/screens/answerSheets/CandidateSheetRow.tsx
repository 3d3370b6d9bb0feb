import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import type { CandidateSheet } from '../../services/answerSheets/candidateSheets';
import { describeSheet } from './describeSheet';
import SheetStatusBadge from './SheetStatusBadge';

/** On a narrower screen, the name needs the avatar's space. */
const MIN_WIDTH_WITH_AVATAR = 360;

interface CandidateSheetRowProps {
  entry: CandidateSheet;
}

export default function CandidateSheetRow({ entry }: CandidateSheetRowProps): ReactElement {
  const { navigate } = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { id: candidateId, examId, name } = entry.candidate;

  return (
    <ListRow
      title={name}
      subtitle={describeSheet(entry)}
      leading={width >= MIN_WIDTH_WITH_AVATAR * fontScale && <Avatar name={name} />}
      trailing={entry.pageCount > 0 ? <SheetStatusBadge entry={entry} /> : undefined}
      onPress={() => navigate('AnswerSheet', { examId, candidateId })}
    />
  );
}
