import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import FormBoundary from '../../components/FormBoundary';
import FormLayout from '../../components/FormLayout';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import TextField from '../../components/TextField';
import { useSaveVenue, useVenues } from '../../hooks/queries/useVenues';
import { useForm } from '../../hooks/useForm';
import { useMembership } from '../../hooks/useMembership';
import i18next from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { createNameSchema } from '../../utils/validation';

const venueSchema = z.object({
  name: createNameSchema(i18next.t('centers.venue.nameRequired')),
  addressLine: createNameSchema(i18next.t('centers.venue.addressRequired')),
});

interface VenueFormProps {
  title: string;
  venueId: string | undefined;
  venues: Schemas['Venue'][];
}

function VenueForm({ title, venueId, venues }: VenueFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'VenueForm'>['navigation']>();
  const { showMessage } = useSnackbar();
  const { center } = useMembership();
  const saveVenue = useSaveVenue(center.id, venueId).mutateAsync;
  const addressRef = useRef<TextInput>(null);
  const venue = venues.find(({ id }) => id === venueId);

  const form = useForm({
    initialValues: { name: venue?.name ?? '', addressLine: venue?.addressLine ?? '' },
    schema: venueSchema,
    async onSubmit(values) {
      const savedVenue = await saveVenue(values);
      if (venueId) {
        showMessage(t('centers.saved'));
        navigation.goBack();
      } else {
        showMessage(t('centers.added', { name: savedVenue.name }));
        navigation.replace('RoomForm', { venueId: savedVenue.id });
      }
    },
  });

  return (
    <FormLayout
      title={title}
      subtitle={center.name}
      form={form}
      submitLabel={t(venueId ? 'common.save' : 'centers.venue.add')}
    >
      <TextField
        label={t('centers.venue.name')}
        hint={t('centers.venue.nameHint')}
        autoFocus={!venueId}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => addressRef.current?.focus()}
        {...form.getTextProps('name')}
      />
      <TextField
        ref={addressRef}
        label={t('centers.venue.address')}
        hint={t('centers.venue.addressHint')}
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...form.getTextProps('addressLine')}
      />
    </FormLayout>
  );
}

export default function VenueFormScreen({ route }: ScreenProps<'VenueForm'>): ReactElement {
  const { t } = useTranslation();
  const { venueId } = route.params;
  const venuesQuery = useVenues(useMembership().centerId);
  const title = t(venueId ? 'centers.venue.edit' : 'centers.venue.createTitle');

  return (
    <FormBoundary title={title} query={venuesQuery}>
      {venues => <VenueForm title={title} venueId={venueId} venues={venues} />}
    </FormBoundary>
  );
}
