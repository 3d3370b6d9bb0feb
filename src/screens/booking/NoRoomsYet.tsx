import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import type { Schemas } from '../../services/api/types';

interface NoRoomsYetProps {
  /** The venue that gets the first room. Undefined when the center has none. */
  venue: Schemas['Venue'] | undefined;
}

export default function NoRoomsYet({ venue }: NoRoomsYetProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const state = venue ? 'noRoom' : 'noVenue';

  return (
    <EmptyState
      icon={DoorOpen}
      title={t(`booking.${state}.title`)}
      message={t(`booking.${state}.message`, { venueName: venue?.name })}
    >
      <Button
        label={t(`booking.${state}.action`)}
        isCompact
        onPress={() =>
          venue ? navigate('RoomForm', { venueId: venue.id }) : navigate('VenueForm', {})
        }
      />
    </EmptyState>
  );
}
