import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Column from '../../components/Column';
import Row from '../../components/Row';
import type { IncidentNote } from '../../hooks/queries/useIncidentNotes';
import { getServerTime } from '../../store/clockStore';
import { spacing } from '../../theme';
import { joinWithDots } from '../../utils/text';
import { formatExamDateTime } from '../../utils/time';

interface IncidentNoteRowProps {
  note: IncidentNote;
  timeZone: string;
}

export default function IncidentNoteRow({ note, timeZone }: IncidentNoteRowProps): ReactElement {
  const { t } = useTranslation();
  const recordedTime = formatExamDateTime(note.recordedAt, timeZone, getServerTime());

  return (
    <Column gap="xs" style={styles.row}>
      <Row justify="space-between" gap="xs" canWrap>
        <AppText variant="caption" color="textSecondary">
          {joinWithDots(recordedTime, note.recordedByName)}
        </AppText>
        {note.isPending && <Badge label={t('incidents.pending')} tone="warning" />}
        {note.isAddendum && <Badge label={t('incidents.addendum')} tone="review" />}
      </Row>
      <AppText selectable>{note.text}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
