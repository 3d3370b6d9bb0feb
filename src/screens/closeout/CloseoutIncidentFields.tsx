import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Row from '../../components/Row';
import SegmentedControl from '../../components/SegmentedControl';
import type { IncidentNote } from '../../hooks/queries/useIncidentNotes';
import { spacing } from '../../theme';
import IncidentNoteRow from '../incidents/IncidentNoteRow';
import ReportTextField from './ReportTextField';
import type { CloseoutFormState } from './useCloseoutForm';

interface CloseoutIncidentFieldsProps {
  form: CloseoutFormState;
  notes: IncidentNote[];
  timeZone: string;
}

export default function CloseoutIncidentFields({
  form,
  notes,
  timeZone,
}: CloseoutIncidentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const hasIncident = form.values.incident ?? form.defaults.incident;
  const textProps = form.getTextProps('incidentNotes');

  return (
    <Card style={styles.card}>
      <Row justify="space-between" canWrap style={styles.section}>
        <AppText variant="bodyStrong">{t('closeout.incidentQuestion')}</AppText>
        <View style={styles.toggle}>
          <SegmentedControl
            options={[
              { value: 'no', label: t('closeout.no') },
              { value: 'yes', label: t('closeout.yes') },
            ]}
            value={hasIncident ? 'yes' : 'no'}
            onChange={value => form.updateValues({ incident: value === 'yes' })}
          />
        </View>
      </Row>
      {notes.map(note => (
        <Fragment key={note.operationId}>
          <Divider />
          <IncidentNoteRow note={note} timeZone={timeZone} />
        </Fragment>
      ))}
      {(hasIncident || textProps.error !== undefined) && (
        <View style={styles.section}>
          <ReportTextField
            label={t(notes.length > 0 ? 'closeout.furtherIncidentNotes' : 'closeout.incidentNotes')}
            {...textProps}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: 0, gap: 0 },
  section: { paddingBottom: spacing.md },
  toggle: { width: 124 },
});
