import { useNavigation } from '@react-navigation/native';
import MailX from 'lucide-react-native/icons/mail-x';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListSkeleton from '../../components/ListSkeleton';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useReceivedInvitation } from '../../hooks/queries/useInvitations';
import { useSignOut } from '../../hooks/useSignOut';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode, isAccessError } from '../../services/api/RequestError';
import { setPendingInvitationToken } from '../../store/invitationLinkStore';
import ClosedInvitation from './ClosedInvitation';
import InvitationOffer from './InvitationOffer';

interface InaccessibleInvitationProps {
  error: Error | null;
  token: string | null;
}

function InaccessibleInvitation({ error, token }: InaccessibleInvitationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();

  async function switchAccount(): Promise<void> {
    await signOut();
    setPendingInvitationToken(token);
  }

  if (hasErrorCode(error, 'invitation_email_mismatch')) {
    return (
      <EmptyState icon={UserX} title={t('staff.accept.mismatchTitle')} message={error.message}>
        <Button label={t('staff.accept.switchAccount')} isCompact onPress={switchAccount} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={MailX}
      title={t('staff.accept.withdrawn.title')}
      message={t('staff.accept.withdrawn.message')}
    >
      <Button label={t('common.close')} variant="secondary" isCompact onPress={navigation.goBack} />
    </EmptyState>
  );
}

export default function AcceptInvitationScreen({
  route: { params },
}: ScreenProps<'AcceptInvitation'>): ReactElement {
  const { t } = useTranslation();
  const query = useReceivedInvitation(params);
  const isAccessible = !isAccessError(query.error);

  if (isAccessible && query.data?.status === 'sent') {
    return <InvitationOffer invitation={query.data} />;
  }
  return (
    <ScreenLayout title={t('staff.accept.title')}>
      {isAccessible ? (
        <QueryBoundary query={query} skeleton={<ListSkeleton itemCount={3} />}>
          {invitation =>
            invitation.status !== 'sent' && (
              <ScreenScrollView>
                <ClosedInvitation invitation={invitation} status={invitation.status} />
              </ScreenScrollView>
            )
          }
        </QueryBoundary>
      ) : (
        <ScreenScrollView>
          <InaccessibleInvitation
            error={query.error}
            token={'token' in params ? params.token : null}
          />
        </ScreenScrollView>
      )}
    </ScreenLayout>
  );
}
