import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-complex';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import NoMatches from '../../components/NoMatches';
import ScreenList from '../../components/ScreenList';
import type { Schemas } from '../../services/api/types';
import SetupChecklist from './SetupChecklist';
import VenueCard from './VenueCard';

interface VenueListProps {
  venues: Schemas['Venue'][];
  isFiltered: boolean;
  header: ReactElement;
}

function NoVenuesYet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={Building}
      title={t('centers.venue.emptyTitle')}
      message={t('centers.venue.emptyMessage')}
    >
      <Button
        label={t('centers.venue.add')}
        isCompact
        onPress={() => navigation.navigate('VenueForm', {})}
      />
    </EmptyState>
  );
}

export default function VenueList({ venues, isFiltered, header }: VenueListProps): ReactElement {
  const hasRoom = venues.some(venue => venue.rooms.length > 0);

  return (
    <ScreenList
      hasGaps
      data={venues}
      renderItem={({ item }) => <VenueCard venue={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={isFiltered ? <NoMatches /> : <NoVenuesYet />}
      ListFooterComponent={isFiltered || hasRoom ? null : <SetupChecklist />}
    />
  );
}
