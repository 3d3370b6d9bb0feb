import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListSkeleton from '../../components/ListSkeleton';
import QueryBoundary from '../../components/QueryBoundary';
import SearchToolbar from '../../components/SearchToolbar';
import TabScreenLayout from '../../components/TabScreenLayout';
import { useStaff } from '../../hooks/queries/useStaff';
import { useVenues } from '../../hooks/queries/useVenues';
import { useMembership } from '../../hooks/useMembership';
import { combineQueries } from '../../utils/queryState';
import CenterContent, { type CenterSection } from './CenterContent';
import CenterSelector from './CenterSelector';

export default function CenterScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { centerId } = useMembership();
  const venuesQuery = useVenues(centerId);
  const query = combineQueries(venuesQuery, useStaff(centerId));
  const [section, setSection] = useState<CenterSection>('venues');
  const [searchText, setSearchText] = useState('');

  const isEmptyStateVisible = section === 'venues' && venuesQuery.data?.length === 0;
  const actionsBySection = {
    venues: { label: t('centers.venue.add'), onPress: () => navigation.navigate('VenueForm', {}) },
    staff: { label: t('staff.invite.action'), onPress: () => navigation.navigate('InviteStaff') },
  };

  return (
    <TabScreenLayout
      title={t('centers.title')}
      toolbar={
        <SearchToolbar
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('centers.searchPlaceholder')}
        >
          <CenterSelector />
        </SearchToolbar>
      }
      action={
        !isEmptyStateVisible && (
          <Button icon={Plus} variant="contrast" isCompact {...actionsBySection[section]} />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <ListSkeleton itemCount={1} />
            <ListSkeleton />
          </>
        }
      >
        {([venues, staff]) => (
          <CenterContent
            venues={venues}
            staff={staff}
            search={searchText.trim()}
            section={section}
            onSectionChange={setSection}
          />
        )}
      </QueryBoundary>
    </TabScreenLayout>
  );
}
