import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Touchable } from '@/components/buttons/Touchable';
import { AvoidFlag } from '@/components/icons/AvoidFlag';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { useProfileNameOptions } from '@/hooks/useProfileNameOptions';
import { useProfiles } from '@/hooks/useProfiles';
import { useTheme } from '@/theme/theme';
import { iconSizes, MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';

/** Chooses whose avoid list the rows count. */
export function ProfileMenu(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { profiles, hasFamily, selectedProfile, selectProfile, getProfileName } = useProfiles();
  const nameOptions = useProfileNameOptions(selectedProfile);
  const [isOpen, setIsOpen] = useState(false);
  if (!hasFamily) {
    return null;
  }

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.button}>
        <AvoidFlag color={colors.primary} size={iconSizes.tiny} />
        <AppText variant="labelBold" color="primary" style={styles.label}>
          {t('history.profileMenu.label', nameOptions)}
        </AppText>
        <ChevronDown color={colors.primary} size={iconSizes.small} />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('history.profileMenu.title')}
        options={profiles.map((profile) => ({
          value: profile.id,
          label: getProfileName(profile),
          leading: <Avatar profile={profile} size={36} />,
        }))}
        selectedValue={selectedProfile.id}
        onSelect={selectProfile}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
