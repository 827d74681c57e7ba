import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextLink } from '@/components/buttons/TextLink';
import { CANCELLATION_NOTICE_HOURS } from '@/domain/billing/trial';
import type { RootNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

const LEGAL_LINKS = [
  { route: 'Terms', labelKey: 'legal.terms.title' },
  { route: 'Privacy', labelKey: 'premium.privacy' },
] as const;

export function RenewalTerms(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();

  return (
    <View style={styles.container}>
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('premium.renewalTerms', { hourCount: CANCELLATION_NOTICE_HOURS })}
      </AppText>
      <View style={styles.links}>
        {LEGAL_LINKS.map(({ route, labelKey }) => (
          <TextLink
            key={route}
            role="link"
            label={t(labelKey)}
            variant="footnote"
            color="textSecondary"
            onPress={() => navigation.navigate(route)}
            style={styles.link}
          />
        ))}
      </View>
    </View>
  );
}

// The negative margins let the links' touch targets overlap the space above and below them.
const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs, marginBottom: -spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
  link: { paddingHorizontal: spacing.sm },
});
