import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-complex';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionSheet from '../../components/ActionSheet';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import IconLabel from '../../components/IconLabel';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Touchable from '../../components/Touchable';
import { useDeleteVenue } from '../../hooks/queries/useVenues';
import type { Schemas } from '../../services/api/types';
import { sizes, spacing } from '../../theme';
import { joinWithDots } from '../../utils/text';
import { useDeletion } from './useDeletion';

interface VenueCardProps {
  venue: Schemas['Venue'];
}

export default function VenueCard({ venue }: VenueCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id: venueId, name } = venue;
  const deleteVenue = useDeleteVenue().mutateAsync;
  const deletion = useDeletion('venue', name, () => deleteVenue(venueId));

  const actions = [
    {
      label: t('centers.venue.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('VenueForm', { venueId }),
    },
    { label: deletion.label, icon: Trash, isDestructive: true, onPress: deletion.requestDeletion },
  ];

  return (
    <>
      <ListCard>
        <ListRow
          title={name}
          subtitle={venue.addressLine}
          leading={<IconTile icon={Building} tone="warning" />}
          trailing={
            <Column style={styles.menuButton}>
              <IconButton
                icon={Ellipsis}
                label={t('centers.venue.actions', { name })}
                color="textSecondary"
                isLoading={deletion.isPending}
                onPress={() => setIsMenuOpen(true)}
              />
            </Column>
          }
        />
        {venue.rooms.map(room => (
          <ListRow
            key={room.id}
            title={room.name}
            subtitle={joinWithDots(
              t('common.seatCount', { count: room.capacity }),
              t('centers.room.upcomingExamCount', { count: room.upcomingExamCount }),
            )}
            leading={<IconTile icon={DoorOpen} />}
            onPress={() => navigation.navigate('RoomForm', { venueId, roomId: room.id })}
          />
        ))}
        <Touchable
          aria-label={t('centers.room.addTo', { name })}
          onPress={() => navigation.navigate('RoomForm', { venueId })}
          style={styles.addRoomButton}
        >
          <IconLabel icon={Plus} label={t('centers.room.add')} variant="label" color="text" />
        </Touchable>
      </ListCard>
      <ActionSheet
        isVisible={isMenuOpen}
        title={name}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginEnd: -spacing.md },
  addRoomButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
