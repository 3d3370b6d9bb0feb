import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import FormLayout from '../../components/FormLayout';
import Notice from '../../components/Notice';
import type { SelectOption } from '../../components/OptionSheet';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import { useUpdateCandidate } from '../../hooks/queries/useCandidates';
import { useForm } from '../../hooks/useForm';
import { useTimeZoneLabel } from '../../hooks/useTimeZoneLabel';
import i18next from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { joinWithDots } from '../../utils/text';
import { formatClockTime, MINUTE_MS } from '../../utils/time';
import CandidateFormBoundary from './CandidateFormBoundary';
import type { CandidateFormProps } from './types';

const MAX_EXTRA_TIME_MIN = 480;

/** An empty field parses to 0. */
const extraTimeSchema = z.coerce
  .number(i18next.t('candidates.seating.extraTimeError', { maxMinutes: MAX_EXTRA_TIME_MIN }))
  .int()
  .min(0)
  .max(MAX_EXTRA_TIME_MIN);
const seatingSchema = z.object({ seatNumber: z.number(), extraTimeMin: extraTimeSchema });

/** An occupied seat can be beyond `capacity` after the room's capacity has been reduced. */
function listSeatOptions(roster: Schemas['Candidate'][], capacity: number): SelectOption<number>[] {
  const namesBySeat = new Map(roster.map(({ seatNumber = 0, name }) => [seatNumber, name]));
  return Array.from({ length: Math.max(capacity, ...namesBySeat.keys()) }, (_, index) => ({
    value: index + 1,
    label: i18next.t('common.seatNumber', { seatNumber: index + 1 }),
    description: namesBySeat.get(index + 1) ?? i18next.t('candidates.seating.freeSeat'),
    isDisabled: index >= capacity,
  }));
}

function SeatingForm({ exam, roster, candidate, onSaved }: CandidateFormProps): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateCandidate(candidate.id);
  const timeZoneLabel = useTimeZoneLabel(exam.timezone);
  const { seatNumber = null, extraTimeMin } = candidate;
  const form = useForm({
    initialValues: { seatNumber, extraTimeMin: extraTimeMin ? String(extraTimeMin) : '' },
    schema: seatingSchema,
    async onSubmit(seating) {
      await update.mutateAsync(seating);
      onSaved(t('candidates.seating.done'));
    },
  });

  const occupant = roster.find(
    other => other.id !== candidate.id && other.seatNumber === form.values.seatNumber,
  );
  const extraTimeMs = (extraTimeSchema.safeParse(form.values.extraTimeMin).data ?? 0) * MINUTE_MS;
  const endTime = formatClockTime(Date.parse(exam.endAt) + extraTimeMs, exam.timezone);

  return (
    <FormLayout
      title={t('candidates.seating.title')}
      subtitle={candidate.name}
      form={form}
      submitLabel={t('common.save')}
    >
      <SelectField
        label={t('candidates.seating.seat')}
        hint={joinWithDots(exam.room.name, t('common.seatCount', { count: exam.room.capacity }))}
        options={listSeatOptions(roster, exam.room.capacity)}
        {...form.getFieldProps('seatNumber')}
      />
      {occupant && (
        <Notice message={t('candidates.seating.swap', { name: occupant.name, seatNumber })} />
      )}
      <TextField
        label={t('candidates.seating.extraTime')}
        hint={joinWithDots(t('candidates.seating.extraTimeHint', { time: endTime }), timeZoneLabel)}
        placeholder={t('candidates.seating.noExtraTime')}
        keyboardType="number-pad"
        autoComplete="off"
        returnKeyType="done"
        {...form.getTextProps('extraTimeMin')}
      />
    </FormLayout>
  );
}

export default function CandidateSeatingScreen({
  route,
}: ScreenProps<'CandidateSeating'>): ReactElement {
  const { t } = useTranslation();

  return (
    <CandidateFormBoundary title={t('candidates.seating.title')} {...route.params}>
      {formProps => <SeatingForm {...formProps} />}
    </CandidateFormBoundary>
  );
}
