import { useNavigation } from '@react-navigation/native';

/** Closes the current screen. Does nothing once that screen has lost the focus. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
