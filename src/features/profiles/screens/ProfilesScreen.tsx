import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { IconText } from '@/components/icons/IconText';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { TabHeader } from '@/components/layout/TabHeader';
import { useProfiles } from '@/hooks/useProfiles';
import type { TabScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

import { DismissibleUnreadableNotice } from '../components/DismissibleUnreadableNotice';
import { ProfileCard } from '../components/ProfileCard';

export function ProfilesScreen({ navigation }: TabScreenProps<'Profiles'>): ReactElement {
  const { t } = useTranslation();
  const { profiles, getProfileName } = useProfiles();

  return (
    <ScrollScreen
      gap={spacing.md}
      header={
        <TabHeader
          title={t('common.tabs.Profiles')}
          actions={
            <>
              <IconButton
                icon={BookOpen}
                label={t('dictionary.title')}
                onPress={() => navigation.navigate('Dictionary')}
              />
              <IconButton
                icon={Settings}
                label={t('common.settings')}
                onPress={() => navigation.navigate('Settings')}
              />
            </>
          }
        />
      }
    >
      <DismissibleUnreadableNotice />
      {profiles.map((profile) => (
        <ProfileCard
          key={profile.id}
          profile={profile}
          name={getProfileName(profile)}
          onPress={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
        />
      ))}
      <Button
        label={t('common.addProfile')}
        icon={Plus}
        variant="secondary"
        onPress={() => navigation.navigate('ProfileEditor')}
      />
      <IconText
        icon={Smartphone}
        align="center"
        gap={spacing.xs}
        variant="footnote"
        color="textSecondary"
      >
        {t('profiles.storedOnDevice')}
      </IconText>
    </ScrollScreen>
  );
}
