import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-complex';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import Divider from '../../components/Divider';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';
import { useMembership } from '../../hooks/useMembership';
import { selectCenter } from '../../store/preferencesStore';
import { useAppTheme } from '../../theme';
import { joinWithDots } from '../../utils/text';
import { getTimeZoneCity } from '../../utils/time';
import PendingInvitationRow from './PendingInvitationRow';

interface CenterSwitcherSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export default function CenterSwitcherSheet({
  isVisible,
  onClose,
}: CenterSwitcherSheetProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const navigation = useNavigation();
  const { memberships, invitations } = useCurrentUser();
  const selectedCenterId = useMembership().centerId;

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <BottomSheet isVisible={isVisible} title={t('centers.switcher.title')} onClose={onClose}>
      <ScrollView>
        {memberships.map(({ center, role }, index) => {
          const isSelected = center.id === selectedCenterId;
          return (
            <Fragment key={center.id}>
              {index > 0 && <Divider />}
              <ListRow
                role="radio"
                aria-checked={isSelected}
                title={center.name}
                subtitle={joinWithDots(t(`common.roles.${role}`), getTimeZoneCity(center.timezone))}
                leading={<IconTile icon={Building} tone={isSelected ? 'warning' : 'neutral'} />}
                trailing={isSelected ? <CircleCheck size={22} color={palette.text} /> : null}
                onPress={() => closeAndRun(() => selectCenter(center.id))}
              />
            </Fragment>
          );
        })}
        {invitations.map(invitation => (
          <Fragment key={invitation.id}>
            <Divider />
            <PendingInvitationRow invitation={invitation} onOpen={onClose} />
          </Fragment>
        ))}
      </ScrollView>
      <Button
        label={t('centers.create')}
        icon={Plus}
        variant="secondary"
        onPress={() => closeAndRun(() => navigation.navigate('CreateCenter'))}
      />
    </BottomSheet>
  );
}
