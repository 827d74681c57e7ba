import { useNavigation } from '@react-navigation/native';

/** Closes the current screen. The second press of a double tap does not close the one below it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
