import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/Avatar';
import ListCardItem from '../../components/ListCardItem';
import ListRow from '../../components/ListRow';
import RadioIndicator from '../../components/RadioIndicator';
import SectionHeader from '../../components/SectionHeader';
import { useMembership } from '../../hooks/useMembership';
import { useTimeZoneLabel } from '../../hooks/useTimeZoneLabel';
import type { Schemas } from '../../services/api/types';
import { getServerTime } from '../../store/clockStore';
import { spacing } from '../../theme';
import { joinWithDots } from '../../utils/text';
import { formatExamDateTime } from '../../utils/time';

interface EligibleCandidateRowProps {
  candidate: Schemas['EligibleCandidate'];
  /** The listed candidates of the same exam. They share one heading and one card. */
  examCandidates: Schemas['EligibleCandidate'][];
  isSelected: boolean;
  onPress(): void;
}

export default function EligibleCandidateRow({
  candidate,
  examCandidates,
  isSelected,
  onPress,
}: EligibleCandidateRowProps): ReactElement {
  const { timezone } = useMembership().center;
  const timeZoneLabel = useTimeZoneLabel(timezone);
  const index = examCandidates.indexOf(candidate);
  const examTime = formatExamDateTime(candidate.examStartAt, timezone, getServerTime());

  return (
    <View style={index === examCandidates.length - 1 && styles.spaced}>
      {index === 0 && (
        <View style={styles.spaced}>
          <SectionHeader
            title={joinWithDots(examTime, candidate.roomName)}
            detail={timeZoneLabel}
          />
        </View>
      )}
      <ListCardItem index={index} itemCount={examCandidates.length}>
        <ListRow
          role="radio"
          aria-checked={isSelected}
          title={candidate.name}
          subtitle={candidate.email}
          leading={<Avatar name={candidate.name} />}
          trailing={<RadioIndicator isChecked={isSelected} />}
          onPress={onPress}
        />
      </ListCardItem>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
});
