import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SelectField from '../../components/SelectField';
import { useRoomAvailability } from '../../hooks/queries/useBooking';
import { toLocalDateTime } from '../../utils/time';
import { getStartValues, getVenueValues } from './bookingValues';
import type { FieldGroupProps } from './fieldGroupProps';
import RoomDayCard from './RoomDayCard';

export default function RoomFields({
  form,
  options,
  timeSlot,
  isDisabled,
}: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  const { centerId, venues, timeZone } = options;
  const venue = venues.find(({ id }) => id === form.values.venueId);
  const roomProps = form.getFieldProps('roomId');
  const editableSlot = isDisabled ? undefined : timeSlot;
  const availabilityQuery = useRoomAvailability(centerId, roomProps.value, editableSlot);
  const hasClash = !availabilityQuery.isPlaceholderData && availabilityQuery.data?.isFree === false;

  function selectVenue(venueId: string): void {
    if (venueId !== venue?.id) {
      form.updateValues(getVenueValues(venues.find(({ id }) => id === venueId)));
    }
  }

  function selectStart(startAt: string): void {
    form.updateValues(getStartValues(form.values, toLocalDateTime(startAt, timeZone), timeZone));
  }

  return (
    <>
      <SelectField
        {...form.getFieldProps('venueId')}
        label={t('booking.fields.venue')}
        options={venues.map(({ id, name, addressLine }) => ({
          value: id,
          label: name,
          description: addressLine,
        }))}
        isDisabled={isDisabled}
        onChange={selectVenue}
      />
      <SelectField
        {...roomProps}
        label={t('booking.fields.room')}
        options={(venue?.rooms ?? []).map(({ id, name, capacity }) => ({
          value: id,
          label: name,
          detail: t('common.seatCount', { count: capacity }),
        }))}
        placeholder={venue ? undefined : t('booking.fields.venueFirst')}
        error={hasClash ? t('booking.errors.roomBooked') : venue && roomProps.error}
        isDisabled={isDisabled || !venue}
      />
      {editableSlot && roomProps.value !== '' && (
        <RoomDayCard
          query={availabilityQuery}
          timeSlot={editableSlot}
          timeZone={timeZone}
          hasClash={hasClash}
          onSelectStart={selectStart}
        />
      )}
    </>
  );
}
