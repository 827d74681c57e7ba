import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type EditorParamList = {
  ProfileForm: undefined;
  AdditivePicker: undefined;
};

export type EditorNavigation = NativeStackNavigationProp<EditorParamList>;
