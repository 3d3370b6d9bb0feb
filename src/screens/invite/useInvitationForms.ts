import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useInviteCandidates } from '../../hooks/queries/useCandidateImport';
import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { joinWithDots } from '../../utils/text';
import { useShortfallPrompt } from '../vouchers/useShortfallPrompt';
import { useListForm, type ListForm } from './useListForm';
import { createAlreadyInvitedError, usePersonForm, type PersonForm } from './usePersonForm';

type InviteMode = 'person' | 'list';

export interface InvitationForms {
  mode: InviteMode;
  setMode(mode: InviteMode): void;
  shouldAssignVouchers: boolean;
  setShouldAssignVouchers(shouldAssignVouchers: boolean): void;
  personForm: PersonForm;
  listForm: ListForm;
}

function formatResult({ items, skippedCount, vouchers }: Schemas['InvitationBatchResult']): string {
  const voucherCount = vouchers?.assignedCount ?? 0;
  return joinWithDots(
    items.length > 0 && i18next.t('invite.queued', { count: items.length }),
    voucherCount > 0 && i18next.t('invite.vouchersAssigned', { count: voucherCount }),
    skippedCount > 0 && i18next.t('invite.alreadyInvitedCount', { count: skippedCount }),
  );
}

/** Holds the forms of both modes, so a change of mode keeps what was entered. */
export function useInvitationForms(exam: Schemas['Exam']): InvitationForms {
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const offerVoucherOrder = useShortfallPrompt(exam);
  const invitation = useInviteCandidates(exam.id);
  const [mode, setMode] = useState<InviteMode>('list');
  const [shouldAssignVouchers, setShouldAssignVouchers] = useState(false);
  const personForm = usePersonForm(sendInvitations);
  const listForm = useListForm(exam, sendInvitations);

  /** The screen stays open while the other mode has input that was not sent. */
  function closeSentForm(): void {
    const forms = { person: personForm, list: listForm };
    const otherMode = mode === 'list' ? 'person' : 'list';
    if (forms[otherMode].isDirty) {
      forms[mode].resetForm();
      setMode(otherMode);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function sendInvitations(candidates: Schemas['Invitee'][]): Promise<void> {
    const result = await invitation.mutateAsync({
      candidates,
      assignVouchers: shouldAssignVouchers,
    });
    if (mode === 'person' && result.skippedCount > 0) {
      throw createAlreadyInvitedError();
    }
    showMessage(formatResult(result));
    closeSentForm();
    void offerVoucherOrder(result.vouchers?.shortfallCount ?? 0);
  }

  return { mode, setMode, shouldAssignVouchers, setShouldAssignVouchers, personForm, listForm };
}
