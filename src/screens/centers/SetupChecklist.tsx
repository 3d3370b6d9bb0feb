import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-complex';
import Check from 'lucide-react-native/icons/check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import { useStaff } from '../../hooks/queries/useStaff';
import { useVenues } from '../../hooks/queries/useVenues';
import { useMembership } from '../../hooks/useMembership';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import { joinWithDots } from '../../utils/text';

const COMPLETED_ICON = <IconTile icon={Check} tone="success" />;

interface VenueStepProps {
  venue: Schemas['Venue'] | undefined;
}

function VenueStep({ venue }: VenueStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!venue) {
    return (
      <ListRow
        title={t('centers.setup.addVenue')}
        subtitle={t('centers.setup.addVenueHint')}
        leading={<IconTile icon={Building} />}
        onPress={() => navigation.navigate('VenueForm', {})}
      />
    );
  }
  const [room] = venue.rooms;
  if (!room) {
    return (
      <ListRow
        title={t('centers.setup.addRoom')}
        subtitle={t('centers.setup.addRoomHint', { name: venue.name })}
        leading={<IconTile icon={DoorOpen} />}
        onPress={() => navigation.navigate('RoomForm', { venueId: venue.id })}
      />
    );
  }
  return (
    <ListRow
      title={t('centers.setup.roomAdded')}
      subtitle={joinWithDots(venue.name, room.name)}
      leading={COMPLETED_ICON}
    />
  );
}

export default function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { centerId } = useMembership();
  const venues = useVenues(centerId).data;
  const staff = useStaff(centerId).data;
  if (!venues || !staff) {
    return null;
  }

  const venue = venues.find(({ rooms }) => rooms.length > 0) ?? venues[0];
  const proctor = [...staff.items, ...staff.invitations].find(
    ({ role, status }) => role === 'proctor' && (status === 'active' || status === 'sent'),
  );
  const steps = [venue?.rooms[0], proctor];
  const completedCount = steps.filter(Boolean).length;
  if (completedCount === steps.length) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <Column gap="sm">
        <Row justify="space-between" canWrap>
          <AppText role="heading" variant="label">
            {t('centers.setup.title')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('centers.setup.progress', { completedCount, stepCount: steps.length })}
          </AppText>
        </Row>
        <ProgressBar label={t('centers.setup.title')} value={completedCount} max={steps.length} />
      </Column>
      <VenueStep venue={venue} />
      <Divider />
      {proctor ? (
        <ListRow
          title={t('centers.setup.proctorInvited')}
          subtitle={proctor.email}
          leading={COMPLETED_ICON}
        />
      ) : (
        <ListRow
          title={t('centers.setup.inviteProctor')}
          subtitle={t('centers.setup.inviteProctorHint')}
          leading={<IconTile icon={UserPlus} />}
          onPress={() => navigation.navigate('InviteStaff')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
});
