import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDeviceServices } from '../services/device/DeviceServicesContext';
import { setPendingInvitationToken, useInvitationLinkStore } from '../store/invitationLinkStore';
import { logError } from '../utils/logError';

const INVITATION_URL_PATTERN = /^invigil:\/\/invitations\/([\w-]+)/;

function storeInvitationToken(url: string | null): void {
  const token = url?.match(INVITATION_URL_PATTERN)?.[1];
  if (token) {
    setPendingInvitationToken(token);
  }
}

/** Opens Accept invitation for an `invigil://invitations/<token>` link, once `canOpen` is true. */
export function useInvitationLinks(canOpen: boolean): void {
  const navigation = useNavigation();
  const { deepLinks } = useDeviceServices();
  const pendingToken = useInvitationLinkStore(state => state.pendingToken);

  useEffect(() => {
    deepLinks.getInitialUrl().then(storeInvitationToken, logError);
    return deepLinks.subscribe(storeInvitationToken);
  }, [deepLinks]);

  useEffect(() => {
    if (canOpen && pendingToken) {
      setPendingInvitationToken(null);
      navigation.navigate('AcceptInvitation', { token: pendingToken });
    }
  }, [canOpen, pendingToken, navigation]);
}
