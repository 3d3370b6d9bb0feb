import Send from 'lucide-react-native/icons/send';
import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useActionState } from '../../hooks/useActionState';
import type { FormStatus } from '../../hooks/useForm';
import i18next from '../../i18n';
import { getErrorMessage, RequestError } from '../../services/api/RequestError';
import type { Schemas } from '../../services/api/types';
import { countFreeSeats } from '../../utils/examStatus';
import AssignVouchersSwitch from '../vouchers/AssignVouchersSwitch';
import type { InvitationForms } from './useInvitationForms';
import type { ListForm } from './useListForm';

/** With less height above the keyboard, the voucher switch would cover the text field. */
const MIN_HEIGHT_WITH_SWITCH = 420;

interface SubmitState extends ComponentProps<typeof Button> {
  error?: string;
}

interface InviteFooterProps {
  exam: Schemas['Exam'];
  forms: InvitationForms;
}

function getSubmitState(form: FormStatus, label: string): SubmitState {
  const { error, isSubmitting, submitForm } = form;
  return { label, error, icon: Send, isLoading: isSubmitting, onPress: submitForm };
}

function findCapacityError(exam: Schemas['Exam'], readyCount: number): string | undefined {
  const freeSeatCount = countFreeSeats(exam);
  if (readyCount <= freeSeatCount) {
    return undefined;
  }
  return i18next.t('invite.list.overCapacity', {
    room: exam.room.name,
    freeSeats: i18next.t('common.freeSeatCount', { count: freeSeatCount }),
    count: readyCount - freeSeatCount,
  });
}

/** A list can be sent only while its preview matches the input. */
function getListSubmitState(exam: Schemas['Exam'], form: ListForm): SubmitState {
  const { preview } = form;
  const readyCount = form.groups.ready.length;
  if (preview.isPending) {
    return { ...getSubmitState(form, i18next.t('invite.list.checking')), isLoading: true };
  }
  if (preview.error) {
    const isRefused = preview.error instanceof RequestError && !preview.error.isTransient;
    return {
      label: i18next.t(isRefused ? 'invite.list.nobodyToInvite' : 'common.tryAgain'),
      error: getErrorMessage(preview.error),
      isDisabled: isRefused,
      onPress: preview.refetch,
    };
  }
  if (!preview.items) {
    return getSubmitState(form, i18next.t('invite.send'));
  }
  if (readyCount === 0) {
    return { ...getSubmitState(form, i18next.t('invite.list.nobodyToInvite')), isDisabled: true };
  }
  const state = getSubmitState(form, i18next.t('invite.sendCount', { count: readyCount }));
  const capacityError = findCapacityError(exam, readyCount);
  return capacityError ? { ...state, error: capacityError, isDisabled: true } : state;
}

export default function InviteFooter({ exam, forms }: InviteFooterProps): ReactElement {
  const { mode, personForm, listForm } = forms;
  const inviteState = useActionState(exam, 'invite');
  const { error, isDisabled, ...buttonProps } =
    mode === 'list'
      ? getListSubmitState(exam, listForm)
      : getSubmitState(personForm, i18next.t('invite.person.send'));
  const message = inviteState.reason ?? error;
  const { height, fontScale } = useWindowDimensions();
  const keyboard = useKeyboardState();
  const isSwitchHidden =
    keyboard.isVisible && height - keyboard.height < MIN_HEIGHT_WITH_SWITCH * fontScale;

  return (
    <>
      {!isSwitchHidden && (
        <AssignVouchersSwitch
          exam={exam}
          candidateCount={mode === 'list' ? listForm.groups.ready.length : 1}
          value={forms.shouldAssignVouchers}
          onChange={forms.setShouldAssignVouchers}
        />
      )}
      {message ? <Notice tone="danger" message={message} /> : null}
      <Button {...buttonProps} isDisabled={isDisabled || inviteState.isDisabled} />
    </>
  );
}
