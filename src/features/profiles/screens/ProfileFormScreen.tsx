import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/components/buttons/HeaderButton';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { ScrollScreen } from '@/components/layout/ScrollScreen';

import { AdditivesSection } from '../components/AdditivesSection';
import { AllergenPicker } from '../components/AllergenPicker';
import { AvoidListSection } from '../components/AvoidListSection';
import { BirthMonthField } from '../components/BirthMonthField';
import { DeleteProfileButton } from '../components/DeleteProfileButton';
import { NameAndWeightFields } from '../components/NameAndWeightFields';
import { SaveFailedNotice } from '../components/SaveFailedNotice';
import { WordsSection } from '../components/WordsSection';
import type { ProfileEditor } from '../hooks/useProfileEditor';

export function ProfileFormScreen({ editor }: { editor: ProfileEditor }): ReactElement {
  const { t } = useTranslation();
  const { profile, saveStatus, saveProfile, deleteProfile } = editor;
  const isSelf = profile?.isSelf ?? false;

  return (
    <ScrollScreen
      header={
        <NavigationHeader
          title={t(profile ? 'profiles.editor.title' : 'common.addProfile')}
          dismissal="close"
          action={
            <HeaderButton
              label={t('common.save')}
              icon={Check}
              variant="primary"
              isBusy={saveStatus === 'saving'}
              onPress={() => void saveProfile()}
            />
          }
        />
      }
      footer={saveStatus === 'failed' && <SaveFailedNotice />}
    >
      <NameAndWeightFields isSelf={isSelf}>{!isSelf && <BirthMonthField />}</NameAndWeightFields>
      <AvoidListSection title={t('profiles.allergens.title')} listNames={['avoidAllergenIds']}>
        <AllergenPicker />
      </AvoidListSection>
      <AdditivesSection />
      <WordsSection />
      {profile && !isSelf && (
        <DeleteProfileButton profile={profile} onConfirm={() => void deleteProfile(profile.id)} />
      )}
    </ScrollScreen>
  );
}
