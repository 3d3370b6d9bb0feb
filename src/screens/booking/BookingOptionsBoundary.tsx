import type { ReactElement } from 'react';
import FormBoundary from '../../components/FormBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useProducts } from '../../hooks/queries/useProducts';
import { useStaff } from '../../hooks/queries/useStaff';
import { useVenues } from '../../hooks/queries/useVenues';
import { combineQueries } from '../../utils/queryState';
import { listActiveMembers } from '../../utils/staff';
import type { BookingOptions } from './bookingOptions';
import NoProductsYet from './NoProductsYet';
import NoRoomsYet from './NoRoomsYet';

interface BookingOptionsBoundaryProps extends Pick<BookingOptions, 'centerId' | 'timeZone'> {
  title: string;
  children(options: BookingOptions): ReactElement;
}

/** Loads a booking form's options, and shows the next step when there is nothing to book. */
export default function BookingOptionsBoundary({
  title,
  centerId,
  timeZone,
  children,
}: BookingOptionsBoundaryProps): ReactElement {
  const centerQuery = combineQueries(useVenues(centerId), useStaff(centerId));
  const query = combineQueries(useProducts(), centerQuery);

  return (
    <FormBoundary title={title} query={query}>
      {([products, [allVenues, { items: staff }]]) => {
        const venues = allVenues.filter(venue => venue.rooms.length > 0);
        if (venues.length === 0 || products.length === 0) {
          return (
            <ScreenLayout title={title}>
              <ScreenScrollView>
                {venues.length === 0 ? <NoRoomsYet venue={allVenues[0]} /> : <NoProductsYet />}
              </ScreenScrollView>
            </ScreenLayout>
          );
        }
        const proctors = [
          ...listActiveMembers(staff, 'proctor'),
          ...listActiveMembers(staff, 'manager'),
        ];
        const trainers = listActiveMembers(staff, 'trainer');
        return children({ centerId, timeZone, products, venues, proctors, trainers });
      }}
    </FormBoundary>
  );
}
