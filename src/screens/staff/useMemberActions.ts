import { useTranslation } from 'react-i18next';
import { useInviteStaff } from '../../hooks/queries/useInvitations';
import { useChangeRole, useRevokeMembership } from '../../hooks/queries/useStaff';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMembership } from '../../hooks/useMembership';
import type { Schemas } from '../../services/api/types';
import { getMemberName } from '../../utils/staff';

interface MemberActions {
  isPending: boolean;
  requestRoleChange(role: Schemas['StaffRole']): Promise<void>;
  requestRevocation(): Promise<void>;
  reinviteMember(): Promise<void>;
}

function joinParagraphs(...paragraphs: (string | false)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function useMemberActions(member: Schemas['StaffMember'], isSelf: boolean): MemberActions {
  const { t } = useTranslation();
  const { center } = useMembership();
  const { isPending, runAction } = useAsyncAction();
  const changeRole = useChangeRole(member.id).mutateAsync;
  const revokeMembership = useRevokeMembership(member.id).mutateAsync;
  const inviteStaff = useInviteStaff(member.centerId).mutateAsync;
  const names = { name: getMemberName(member), centerName: center.name };
  const openExamWarning =
    member.openExamCount > 0 && t('staff.openExamWarning', { count: member.openExamCount });

  async function requestRoleChange(role: Schemas['StaffRole']): Promise<void> {
    if (role === member.role) {
      return;
    }
    await runAction({
      confirmation: {
        title: t(`staff.roleChange.title.${role}`, names),
        message: joinParagraphs(
          t(`staff.roleDescriptions.${role}`),
          role === 'trainer' && openExamWarning,
          isSelf && t('staff.roleChange.selfWarning'),
        ),
        confirmLabel: t('staff.roleChange.action'),
      },
      execute: () => changeRole(role),
      successMessage: t('staff.roleChange.done'),
    });
  }

  function requestRevocation(): Promise<void> {
    const variant = isSelf ? 'leave' : 'revoke';
    return runAction({
      confirmation: {
        title: t(`staff.${variant}.title`, names),
        message: joinParagraphs(t(`staff.${variant}.message`, names), openExamWarning),
        confirmLabel: t(`staff.${variant}.action`),
        isDestructive: true,
      },
      execute: revokeMembership,
      successMessage: t(`staff.${variant}.done`, names),
    });
  }

  function reinviteMember(): Promise<void> {
    const { email, role } = member;
    return runAction({
      execute: () => inviteStaff({ email, role }),
      successMessage: t('staff.invite.sent', { email }),
    });
  }

  return { isPending, requestRoleChange, requestRevocation, reinviteMember };
}
