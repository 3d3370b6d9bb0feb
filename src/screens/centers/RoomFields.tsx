import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import TextField from '../../components/TextField';
import type { Form } from '../../hooks/useForm';
import { MAX_ROOM_CAPACITY, type RoomValues } from './useRoomForm';

interface RoomFieldsProps {
  form: Form<RoomValues>;
  autoFocus?: boolean;
}

export default function RoomFields({ form, autoFocus }: RoomFieldsProps): ReactElement {
  const { t } = useTranslation();
  const capacityRef = useRef<TextInput>(null);

  return (
    <>
      <TextField
        label={t('centers.room.name')}
        autoFocus={autoFocus}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => capacityRef.current?.focus()}
        {...form.getTextProps('name')}
      />
      <TextField
        ref={capacityRef}
        label={t('centers.room.capacity')}
        hint={t('centers.room.capacityHint', { max: MAX_ROOM_CAPACITY })}
        keyboardType="number-pad"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...form.getTextProps('capacity')}
      />
    </>
  );
}
