import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import type { Schemas } from '../../services/api/types';
import { spacing, useAppTheme } from '../../theme';
import { ENTRY_ICONS } from './entryIcons';
import { formatEntrySubtitle, formatEntryTitle } from './entryText';
import SubjectNames from './SubjectNames';

interface HistoryEntryRowProps {
  entry: Schemas['HistoryEntry'];
  timeZone: string;
  isLast: boolean;
}

export default function HistoryEntryRow({
  entry,
  timeZone,
  isLast,
}: HistoryEntryRowProps): ReactElement {
  const { palette } = useAppTheme();

  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <IconTile {...ENTRY_ICONS[entry.type]} />
        {!isLast && <View style={[styles.connector, { backgroundColor: palette.border }]} />}
      </Column>
      <Column flex={1} style={!isLast && styles.spaced}>
        <AppText variant="bodyStrong">{formatEntryTitle(entry)}</AppText>
        <AppText variant="small" color="textSecondary">
          {formatEntrySubtitle(entry, timeZone)}
        </AppText>
        {entry.subjectNames.length > 0 && <SubjectNames names={entry.subjectNames} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, borderRadius: 1 },
  spaced: { paddingBottom: spacing.lg },
});
