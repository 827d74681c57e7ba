import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/buttons/Button';
import { ConfirmationSheet } from '@/components/sheet/ConfirmationSheet';
import type { Profile } from '@/domain/profile/profile';

interface DeleteProfileButtonProps {
  profile: Profile;
  onConfirm: () => void;
}

export function DeleteProfileButton({
  profile,
  onConfirm,
}: DeleteProfileButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = profile;

  return (
    <>
      <Button
        label={t('profiles.deletion.button', { name })}
        icon={Trash2}
        variant="destructiveText"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('profiles.deletion.title', { name })}
        leading={<Avatar profile={profile} />}
        message={t('profiles.deletion.message')}
        confirmLabel={t('profiles.deletion.confirm')}
        confirmIcon={Trash2}
        isDestructive
        onConfirm={onConfirm}
      />
    </>
  );
}
