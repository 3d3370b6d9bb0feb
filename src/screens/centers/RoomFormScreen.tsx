import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormBoundary from '../../components/FormBoundary';
import FormLayout from '../../components/FormLayout';
import Notice from '../../components/Notice';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useDeleteRoom, useVenues } from '../../hooks/queries/useVenues';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import EditFormLayout from './EditFormLayout';
import RoomFields from './RoomFields';
import { useDeletion } from './useDeletion';
import { useRoomForm } from './useRoomForm';

interface CreateRoomFormProps {
  venueId: string;
  /** Undefined until a venue that was just created has been fetched. */
  venue: Schemas['Venue'] | undefined;
}

function CreateRoomForm({ venueId, venue }: CreateRoomFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useRoomForm(venueId);

  return (
    <FormLayout
      title={t('centers.room.createTitle')}
      subtitle={venue?.name}
      form={form}
      submitLabel={t('centers.room.add')}
    >
      {!venue?.rooms.length && <Notice message={t('centers.room.firstRoomNotice')} />}
      <RoomFields form={form} autoFocus />
    </FormLayout>
  );
}

interface EditRoomFormProps {
  room: Schemas['Room'];
  venueName: string | undefined;
}

function EditRoomForm({ room, venueName }: EditRoomFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useRoomForm(room.venueId, room);
  const deleteRoom = useDeleteRoom().mutateAsync;
  const deletion = useDeletion('room', room.name, async () => {
    await deleteRoom(room.id);
    navigation.goBack();
  });

  return (
    <EditFormLayout
      title={t('centers.room.edit')}
      subtitle={venueName}
      form={form}
      deletion={deletion}
    >
      <RoomFields form={form} />
    </EditFormLayout>
  );
}

export default function RoomFormScreen({ route }: ScreenProps<'RoomForm'>): ReactElement {
  const { t } = useTranslation();
  const { venueId, roomId } = route.params;
  const venuesQuery = useVenues(useMembership().centerId);
  const venue = venuesQuery.data?.find(({ id }) => id === venueId);

  if (!roomId) {
    return <CreateRoomForm venueId={venueId} venue={venue} />;
  }
  const room = venue?.rooms.find(({ id }) => id === roomId);
  return (
    <FormBoundary title={t('centers.room.edit')} query={venuesQuery}>
      {() =>
        room ? (
          <EditRoomForm room={room} venueName={venue?.name} />
        ) : (
          <ScreenLayout title={t('centers.room.edit')}>
            <ScreenScrollView>
              <Notice message={t('centers.room.deleted')} />
            </ScreenScrollView>
          </ScreenLayout>
        )
      }
    </FormBoundary>
  );
}
