import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { AvoidFlag } from '@/components/icons/AvoidFlag';
import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import { playHaptic } from '@/device/haptics';
import { useProfileNameOptions } from '@/hooks/useProfileNameOptions';
import { useProfiles } from '@/hooks/useProfiles';
import { useStores } from '@/stores/storesContext';

import type { CardSubject } from '../cardSubject';

export function AvoidButton({ subject }: { subject: CardSubject }): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const showSnackbar = useShowSnackbar();
  const { selectedProfile } = useProfiles();
  const nameOptions = useProfileNameOptions(selectedProfile);
  const listName = subject.type === 'allergen' ? 'avoidAllergenIds' : 'avoidAdditiveIds';
  const isAvoided = selectedProfile[listName].includes(subject.id);

  async function toggleAvoidance(): Promise<void> {
    try {
      await stores.profiles.getState().updateProfile(selectedProfile.id, (profile) => {
        const otherIds = profile[listName].filter((id) => id !== subject.id);
        return { [listName]: isAvoided ? otherIds : [...otherIds, subject.id] };
      });
      playHaptic('success');
    } catch {
      playHaptic('error');
      showSnackbar({ message: t('cards.avoid.saveFailed') });
    }
  }

  return (
    <Button
      variant={isAvoided ? 'avoided' : 'secondary'}
      icon={isAvoided ? AvoidFlag : Flag}
      label={t(isAvoided ? 'cards.avoid.added' : 'cards.avoid.add', nameOptions)}
      onPress={() => void toggleAvoidance()}
    />
  );
}
