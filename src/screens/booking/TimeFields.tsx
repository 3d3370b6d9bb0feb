import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import DateTimeField from '../../components/DateTimeField';
import FormField from '../../components/FormField';
import Row from '../../components/Row';
import TextField from '../../components/TextField';
import { getServerTime } from '../../store/clockStore';
import { spacing } from '../../theme';
import type { LocalDateTime } from '../../utils/time';
import { getEarliestStart, getStartValues } from './bookingValues';
import FieldColumn from './FieldColumn';
import type { FieldGroupProps } from './fieldGroupProps';

export default function TimeFields({
  form,
  options: { timeZone },
  isDisabled,
}: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  const start = form.getFieldProps('startAt');
  const { error: durationError, ...durationProps } = form.getTextProps('durationMin');
  const pickerProps = { timeZone, isDisabled, hasError: Boolean(start.error) };

  function changeStart(startAt: LocalDateTime): void {
    form.updateValues(getStartValues(form.values, startAt, timeZone));
  }

  return (
    <FormField error={start.error ?? durationError}>
      <Row align="flex-end" canWrap>
        <FieldColumn baseWidth={140}>
          <DateTimeField
            {...pickerProps}
            mode="date"
            label={t('booking.fields.date')}
            value={start.value.date}
            minimumDate={getEarliestStart(timeZone, getServerTime()).date}
            onChange={date => changeStart({ ...start.value, date })}
          />
        </FieldColumn>
        <FieldColumn baseWidth={84}>
          <DateTimeField
            {...pickerProps}
            mode="time"
            label={t('booking.fields.start')}
            value={start.value.time}
            onChange={time => changeStart({ ...start.value, time })}
          />
        </FieldColumn>
        <FieldColumn baseWidth={90}>
          <TextField
            {...durationProps}
            label={t('booking.fields.duration')}
            accessibilityHint={t('booking.fields.durationHint')}
            keyboardType="number-pad"
            returnKeyType="done"
            autoComplete="off"
            maxLength={4}
            selectTextOnFocus
            readOnly={isDisabled}
            hasError={Boolean(durationError)}
            style={styles.durationInput}
            trailing={
              <AppText variant="small" color="textSecondary" style={styles.durationUnit}>
                {t('booking.fields.durationUnit')}
              </AppText>
            }
          />
        </FieldColumn>
      </Row>
    </FormField>
  );
}

const styles = StyleSheet.create({
  durationInput: { paddingRight: 0 },
  durationUnit: { paddingRight: spacing.md },
});
