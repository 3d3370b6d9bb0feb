import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Avatar from '../../components/Avatar';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';

export default function ProfileCard(): ReactElement {
  const navigation = useNavigation();
  const { displayName, email } = useCurrentUser();

  return (
    <ListCard>
      <ListRow
        title={displayName}
        subtitle={email}
        leading={<Avatar name={displayName} />}
        onPress={() => navigation.navigate('ProfileForm')}
      />
    </ListCard>
  );
}
