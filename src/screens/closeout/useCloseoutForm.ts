import { useEffect, useState } from 'react';
import { useForm, type Form } from '../../hooks/useForm';
import { useQueueItems } from '../../hooks/useQueueItems';
import { useServerTime } from '../../hooks/useServerTime';
import type { Schemas } from '../../services/api/types';
import {
  setCloseoutDraft,
  useCloseoutDraft,
  type CloseoutDraft,
} from '../../store/closeoutDraftStore';
import { isRefused, type CloseoutInput } from '../../store/queueStore';
import { formatClockTime } from '../../utils/time';
import { createCloseoutFormSchema, type CloseoutDefaults } from './closeoutFormSchema';
import { getDefaultEndTime } from './closeoutTimes';

const EMPTY_DRAFT: CloseoutDraft = { irregularities: '', incidentNotes: '' };

type CloseoutValues = CloseoutDraft & { signatureConfirmed: boolean };

export interface CloseoutFormState extends Form<CloseoutValues> {
  defaults: CloseoutDefaults;
}

interface CloseoutFormOptions {
  exam: Schemas['Exam'];
  hasIncidentNotes: boolean;
  onSubmit(report: CloseoutInput): Promise<void>;
}

function convertToDraft(
  { actualStart, actualEnd, ...report }: CloseoutInput,
  timeZone: string,
): CloseoutDraft {
  return {
    ...EMPTY_DRAFT,
    ...report,
    startTime: formatClockTime(actualStart, timeZone),
    endTime: formatClockTime(actualEnd, timeZone),
  };
}

/** Restores the draft, or else a refused report. The signature always has to be given again. */
function useInitialValues(exam: Schemas['Exam']): CloseoutValues {
  const draft = useCloseoutDraft(exam.id);
  const refusedReport = useQueueItems(exam.id, 'closeout').find(isRefused)?.report;
  const [initialValues] = useState(() => {
    const fallbackDraft = refusedReport
      ? convertToDraft(refusedReport, exam.timezone)
      : EMPTY_DRAFT;
    return { ...(draft ?? fallbackDraft), signatureConfirmed: false };
  });
  return initialValues;
}

/** Saves every change as the exam's draft. */
export function useCloseoutForm({
  exam,
  hasIncidentNotes,
  onSubmit,
}: CloseoutFormOptions): CloseoutFormState {
  const initialValues = useInitialValues(exam);
  const defaults = {
    startTime: formatClockTime(exam.startAt, exam.timezone),
    endTime: useServerTime(nowMs => getDefaultEndTime(exam, nowMs)),
    incident: hasIncidentNotes,
  };
  const form = useForm({
    initialValues,
    schema: createCloseoutFormSchema({ exam, defaults, hasIncidentNotes }),
    onSubmit,
  });

  // Formik replaces `values` on each change, also on one that restores the initial content.
  const [uneditedValues] = useState(form.values);
  useEffect(() => {
    if (form.values !== uneditedValues) {
      setCloseoutDraft(exam.id, form.values);
    }
  }, [exam.id, form.values, uneditedValues]);

  return { ...form, defaults };
}
