import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/ActionSheet';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import { SHEET_CLOSE_DELAY_MS } from '../../components/BottomSheet';
import OptionSheet from '../../components/OptionSheet';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';
import type { Schemas } from '../../services/api/types';
import { getMemberName } from '../../utils/staff';
import { joinWithDots } from '../../utils/text';
import MenuRow from './MenuRow';
import { STAFF_ROLES } from './staffRoles';
import { useMemberActions } from './useMemberActions';

interface MemberRowProps {
  member: Schemas['StaffMember'];
  managerCount: number;
}

export default function MemberRow({ member, managerCount }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isSelf = member.userId === useCurrentUser().id;
  const memberActions = useMemberActions(member, isSelf);
  const [isRoleSheetOpen, setIsRoleSheetOpen] = useState(false);
  const name = getMemberName(member);
  const isRevoked = member.status === 'revoked';

  const isLastManager = member.role === 'manager' && managerCount === 1;
  const restriction = isLastManager && { isDisabled: true, description: t('staff.lastManager') };
  const activeMemberActions: MenuAction[] = [
    {
      label: t('staff.roleChange.action'),
      icon: UserCog,
      onPress: () => setIsRoleSheetOpen(true),
      ...restriction,
    },
    {
      label: t(isSelf ? 'staff.leave.action' : 'staff.revoke.action'),
      icon: isSelf ? LogOut : UserX,
      isDestructive: true,
      onPress: memberActions.requestRevocation,
      ...restriction,
    },
  ];
  const reinviteAction: MenuAction = {
    label: t('staff.invite.again'),
    description: t(`staff.asRole.${member.role}`),
    icon: Send,
    onPress: memberActions.reinviteMember,
  };

  return (
    <>
      <MenuRow
        title={name}
        subtitle={joinWithDots(
          t(`common.roles.${member.role}`),
          isSelf && t('staff.you'),
          isRevoked && t('staff.revoked'),
        )}
        leading={<Avatar name={name} />}
        actions={isRevoked ? [reinviteAction] : activeMemberActions}
        isPending={memberActions.isPending}
      >
        <AppText variant="caption" color="textSecondary">
          {member.email}
        </AppText>
      </MenuRow>
      <OptionSheet
        isVisible={isRoleSheetOpen}
        title={t('staff.roleChange.action')}
        options={STAFF_ROLES.map(role => ({
          value: role,
          label: t(`common.roles.${role}`),
          description: t(`staff.roleDescriptions.${role}`),
        }))}
        value={member.role}
        onChange={role =>
          setTimeout(() => memberActions.requestRoleChange(role), SHEET_CLOSE_DELAY_MS)
        }
        onClose={() => setIsRoleSheetOpen(false)}
      />
    </>
  );
}
