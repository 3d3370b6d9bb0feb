import { StackActions, useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';
import { selectCenter } from '../../store/preferencesStore';

/** Returns a function that selects a center and shows its Exams tab. */
export function useOpenCenter(): (centerId: string) => void {
  const navigation = useNavigation();
  const isMember = useCurrentUser().memberships.length > 0;

  return centerId => {
    selectCenter(centerId);
    // For a first membership, `RootNavigator` replaces the stack itself.
    if (isMember) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Exams' }));
    }
  };
}
