import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TabHeader } from '@/components/TabHeader';
import { useProfiles } from '@/hooks/useProfiles';
import type { TabScreenProps } from '@/navigation/routes';
import { useTheme } from '@/theme/theme';
import { iconSizes, spacing } from '@/theme/tokens';

import { DismissibleUnreadableNotice } from '../components/DismissibleUnreadableNotice';
import { ProfileCard } from '../components/ProfileCard';

export function ProfilesScreen({ navigation }: TabScreenProps<'Profiles'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
      <View style={styles.note}>
        <Smartphone color={colors.textSecondary} size={iconSizes.small} />
        <AppText variant="footnote" color="textSecondary" style={styles.noteText}>
          {t('profiles.storedOnDevice')}
        </AppText>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  noteText: { flexShrink: 1 },
});
