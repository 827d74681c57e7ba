import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { useStackScreenOptions } from '@/hooks/useStackScreenOptions';
import type { RootScreenProps } from '@/navigation/routes';

import { AdditivePickerScreen } from './AdditivePickerScreen';
import { ProfileFormScreen } from './ProfileFormScreen';
import { UnsavedChangesGuard } from '../components/UnsavedChangesGuard';
import type { EditorParamList } from '../editorRoutes';
import { useProfileEditor } from '../hooks/useProfileEditor';

const Stack = createNativeStackNavigator<EditorParamList>();

/** A stack of its own, so that the form and the additive picker share the unsaved values. */
export function ProfileEditorScreen({ route }: RootScreenProps<'ProfileEditor'>): ReactElement {
  const editor = useProfileEditor(route.params);
  const screenOptions = useStackScreenOptions();

  return (
    <FormProvider {...editor.form}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="ProfileForm">
          {() => <ProfileFormScreen editor={editor} />}
        </Stack.Screen>
        <Stack.Screen name="AdditivePicker" component={AdditivePickerScreen} />
      </Stack.Navigator>
      <UnsavedChangesGuard
        isEnabled={!editor.isFinished}
        isSaving={editor.saveStatus === 'saving'}
      />
    </FormProvider>
  );
}
