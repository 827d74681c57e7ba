import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/buttons/Button';
import { useProfileNameOptions } from '@/hooks/useProfileNameOptions';
import { spacing } from '@/theme/tokens';

import { Quantity } from './Quantity';
import { useGuideProfile } from '../hooks/useGuideProfile';

interface GuideHeaderProps {
  /** Null when there is no weight to multiply by, or each member has a guide of its own. */
  mgPerDay: number | null;
  subtitle: string;
  onAddWeight: (profileId: string) => void;
}

export function GuideHeader({ mgPerDay, subtitle, onAddWeight }: GuideHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { profile, isTooYoung, weightKg } = useGuideProfile();
  const nameOptions = useProfileNameOptions(profile);

  function getTexts(): { title: string; detail?: string } {
    if (isTooYoung) {
      const detail = t('cards.guide.infantDetail', { name: nameOptions.name });
      return { title: t('cards.guide.infantTitle'), detail };
    }
    return weightKg === null
      ? { title: t('cards.guide.needsWeight') }
      : { title: t('cards.guide.title', nameOptions), detail: subtitle };
  }
  const { title, detail } = getTexts();

  return (
    <View style={styles.header}>
      <View style={styles.person}>
        <Avatar profile={profile} size={36} />
        <View style={styles.texts}>
          <AppText variant="bodyBold">{title}</AppText>
          {detail !== undefined && (
            <AppText variant="footnote" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {mgPerDay !== null && (
        <Quantity isProminent value={mgPerDay} unit={t('cards.guide.units.mgPerDay')} />
      )}
      {weightKg === null && !isTooYoung && (
        <Button
          size="small"
          variant="secondary"
          label={t('cards.guide.addWeight')}
          onPress={() => onAddWeight(profile.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  person: {
    flexGrow: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1 },
});
