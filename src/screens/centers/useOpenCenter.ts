import { StackActions, useNavigation } from '@react-navigation/native';
import { useOptionalMembership } from '../../hooks/useMembership';
import { selectCenter } from '../../store/preferencesStore';

/** Returns a function that selects a center and shows its Exams tab. */
export function useOpenCenter(): (centerId: string) => void {
  const navigation = useNavigation();
  const isMember = useOptionalMembership() !== undefined;

  return centerId => {
    selectCenter(centerId);
    // For a first membership, `RootNavigator` replaces the stack itself.
    if (isMember) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Exams' }));
    }
  };
}
