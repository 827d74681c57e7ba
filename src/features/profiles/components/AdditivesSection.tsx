import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';

import type { EditorNavigation } from '../editorRoutes';
import { AvoidListSection } from './AvoidListSection';
import { PurposeSheet } from './PurposeSheet';
import { RemovableChipList } from './RemovableChipList';
import { useListField } from '../hooks/useListField';

export function AdditivesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<EditorNavigation>();
  const purposes = useListField('avoidPurposes');
  const additives = useListField('avoidAdditiveIds');
  const [isPurposeSheetOpen, setIsPurposeSheetOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    navigation.navigate('AdditivePicker');
  }

  return (
    <AvoidListSection
      title={t('profiles.additives.title')}
      listNames={['avoidPurposes', 'avoidAdditiveIds']}
    >
      <RemovableChipList items={[...purposes.items, ...additives.items]} />
      <ButtonRow>
        <Button
          label={t('profiles.additives.pickFromDictionary')}
          icon={Search}
          variant="secondary"
          size="small"
          onPress={openPicker}
        />
        <Button
          label={t('profiles.additives.pickByPurpose')}
          icon={LayoutGrid}
          variant="secondary"
          size="small"
          onPress={() => setIsPurposeSheetOpen(true)}
        />
      </ButtonRow>
      <PurposeSheet isOpen={isPurposeSheetOpen} onClose={() => setIsPurposeSheetOpen(false)} />
    </AvoidListSection>
  );
}
