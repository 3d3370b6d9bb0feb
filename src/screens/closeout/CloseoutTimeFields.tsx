import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Column from '../../components/Column';
import DateTimeField from '../../components/DateTimeField';
import FormField from '../../components/FormField';
import Row from '../../components/Row';
import { useTimeZoneLabel } from '../../hooks/useTimeZoneLabel';
import type { CloseoutFormState } from './useCloseoutForm';

const TIME_FIELDS = [
  { name: 'startTime', labelKey: 'closeout.started' },
  { name: 'endTime', labelKey: 'closeout.ended' },
] as const;

interface CloseoutTimeFieldsProps {
  form: CloseoutFormState;
  timeZone: string;
}

export default function CloseoutTimeFields({
  form,
  timeZone,
}: CloseoutTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const timeZoneLabel = useTimeZoneLabel(timeZone);

  return (
    <FormField hint={timeZoneLabel && t('closeout.timeZoneHint', { timeZone: timeZoneLabel })}>
      <Row align="flex-start">
        {TIME_FIELDS.map(({ name, labelKey }) => (
          <Column key={name} flex={1}>
            <DateTimeField
              {...form.getFieldProps(name)}
              value={form.values[name] ?? form.defaults[name]}
              label={t(labelKey)}
              mode="time"
              icon={Clock}
              timeZone={timeZone}
            />
          </Column>
        ))}
      </Row>
    </FormField>
  );
}
