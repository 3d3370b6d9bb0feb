import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import SegmentedControl from '../../components/SegmentedControl';
import { useMembership } from '../../hooks/useMembership';
import type { Schemas } from '../../services/api/types';
import { listActiveMembers } from '../../utils/staff';
import { joinWithDots } from '../../utils/text';
import { formatTimeZoneName } from '../../utils/time';
import StaffList from '../staff/StaffList';
import { filterStaff, filterVenues } from './centerSearch';
import { getCountryName } from './regionOptions';
import VenueList from './VenueList';

export type CenterSection = 'venues' | 'staff';

interface CenterContentProps {
  venues: Schemas['Venue'][];
  staff: Schemas['StaffList'];
  search: string;
  section: CenterSection;
  onSectionChange(section: CenterSection): void;
}

function CenterCard(): ReactElement {
  const navigation = useNavigation();
  const { center } = useMembership();

  return (
    <ListCard>
      <ListRow
        title={center.name}
        subtitle={joinWithDots(getCountryName(center.country), formatTimeZoneName(center.timezone))}
        leading={<IconTile icon={Globe} />}
        onPress={() => navigation.navigate('EditCenter')}
      />
    </ListCard>
  );
}

export default function CenterContent({
  venues,
  staff,
  search,
  section,
  onSectionChange,
}: CenterContentProps): ReactElement {
  const { t } = useTranslation();
  const isFiltered = search !== '';
  const matchingVenues = filterVenues(venues, search);
  const matchingStaff = filterStaff(staff, search);
  const staffCount =
    matchingStaff.items.filter(member => member.status === 'active').length +
    matchingStaff.invitations.length;
  const managerCount = listActiveMembers(staff.items, 'manager').length;

  const header = (
    <Column gap="md">
      {!isFiltered && <CenterCard />}
      <SegmentedControl
        options={[
          { value: 'venues', label: t('centers.sections.venues'), count: matchingVenues.length },
          { value: 'staff', label: t('centers.sections.staff'), count: staffCount },
        ]}
        value={section}
        onChange={onSectionChange}
      />
    </Column>
  );

  return section === 'venues' ? (
    <VenueList venues={matchingVenues} isFiltered={isFiltered} header={header} />
  ) : (
    <StaffList
      staff={matchingStaff}
      managerCount={managerCount}
      isFiltered={isFiltered}
      header={header}
    />
  );
}
