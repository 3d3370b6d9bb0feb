import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Column from '../../components/Column';
import SectionHeader from '../../components/SectionHeader';
import { useTimeZoneLabel } from '../../hooks/useTimeZoneLabel';
import type { Schemas } from '../../services/api/types';
import HistoryEntryRow from './HistoryEntryRow';

interface HistoryDayProps {
  title: string;
  entries: Schemas['HistoryEntry'][];
  timeZone: string;
}

export default function HistoryDay({ title, entries, timeZone }: HistoryDayProps): ReactElement {
  const timeZoneLabel = useTimeZoneLabel(timeZone);

  return (
    <Column gap="sm">
      <SectionHeader title={title} detail={timeZoneLabel} />
      <Card style={styles.card}>
        {entries.map((entry, index) => (
          <HistoryEntryRow
            key={entry.id}
            entry={entry}
            timeZone={timeZone}
            isLast={index === entries.length - 1}
          />
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
