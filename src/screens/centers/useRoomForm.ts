import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useSaveRoom } from '../../hooks/queries/useVenues';
import { useForm, type Form } from '../../hooks/useForm';
import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { createNameSchema, createPositiveIntegerSchema } from '../../utils/validation';

export const MAX_ROOM_CAPACITY = 500;
const CAPACITY_MESSAGE = i18next.t('centers.room.capacityInvalid', { max: MAX_ROOM_CAPACITY });

const roomSchema = z.object({
  name: createNameSchema(i18next.t('centers.room.nameRequired')),
  capacity: createPositiveIntegerSchema(MAX_ROOM_CAPACITY, CAPACITY_MESSAGE),
});

export type RoomValues = z.input<typeof roomSchema>;

/** Edits `room`, or creates one in the venue when `room` is undefined. */
export function useRoomForm(venueId: string, room?: Schemas['Room']): Form<RoomValues> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const saveRoom = useSaveRoom(venueId, room?.id).mutateAsync;

  return useForm({
    initialValues: { name: room?.name ?? '', capacity: String(room?.capacity ?? '') },
    schema: roomSchema,
    async onSubmit(values) {
      await saveRoom(values);
      showMessage(room ? t('centers.saved') : t('centers.added', { name: values.name }));
      navigation.goBack();
    },
  });
}
