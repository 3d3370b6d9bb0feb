import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import ListCardItem from '../../components/ListCardItem';
import NoMatches from '../../components/NoMatches';
import ScreenList from '../../components/ScreenList';
import SectionHeader from '../../components/SectionHeader';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import InvitationRow from './InvitationRow';
import MemberRow from './MemberRow';

type StaffEntry = Schemas['StaffMember'] | Schemas['Invitation'];

interface StaffListItem {
  id: string;
  entry: StaffEntry;
  sectionTitle: string | undefined;
  indexInSection: number;
  sectionLength: number;
}

interface StaffListProps {
  staff: Schemas['StaffList'];
  /** The center's active managers, including those that a search hides. */
  managerCount: number;
  isFiltered: boolean;
  header: ReactElement;
}

function createSectionItems(entries: StaffEntry[], title?: string): StaffListItem[] {
  return entries.map((entry, index) => ({
    id: entry.id,
    entry,
    sectionTitle: index === 0 ? title : undefined,
    indexInSection: index,
    sectionLength: entries.length,
  }));
}

function NoColleaguesYet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={UserPlus}
      title={t('staff.invite.emptyTitle')}
      message={t('staff.invite.emptyMessage')}
    >
      <Button
        label={t('staff.invite.title')}
        isCompact
        onPress={() => navigation.navigate('InviteStaff')}
      />
    </EmptyState>
  );
}

export default function StaffList({
  staff,
  managerCount,
  isFiltered,
  header,
}: StaffListProps): ReactElement {
  const { t } = useTranslation();
  const invitedEmails = new Set(staff.invitations.map(({ email }) => email));
  const activeMembers = staff.items.filter(({ status }) => status === 'active');
  const revokedMembers = staff.items.filter(
    ({ status, email }) => status === 'revoked' && !invitedEmails.has(email),
  );
  const items = [
    ...createSectionItems(activeMembers),
    ...createSectionItems(staff.invitations, t('staff.sections.invited')),
    ...createSectionItems(revokedMembers, t('staff.sections.revoked')),
  ];

  return (
    <ScreenList
      data={items}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoMatches />}
      ListFooterComponent={items.length === 1 && !isFiltered ? <NoColleaguesYet /> : null}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item: { entry, sectionTitle, indexInSection, sectionLength } }) => (
        <>
          {sectionTitle ? (
            <Column style={styles.sectionHeader}>
              <SectionHeader title={sectionTitle} />
            </Column>
          ) : null}
          <ListCardItem index={indexInSection} itemCount={sectionLength}>
            {'userId' in entry ? (
              <MemberRow member={entry} managerCount={managerCount} />
            ) : (
              <InvitationRow invitation={entry} />
            )}
          </ListCardItem>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
