import { useNavigation } from '@react-navigation/native';
import { goBack } from '../services/navigation';

/** Closes this screen after a save, unless the person has left it meanwhile. Says whether it did. */
export function useClose() {
  const navigation = useNavigation();
  return () => {
    const isInFront = navigation.isFocused();
    if (isInFront) goBack();
    return isInFront;
  };
}
