import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import type { RootNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

export function QuotaExhaustedCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="bodyBold">{t('premium.quota.exhaustedTitle')}</AppText>
        <AppText variant="label" color="textSecondary">
          {t('premium.quota.exhaustedDetail')}
        </AppText>
      </View>
      <Button
        variant="secondary"
        size="small"
        label={t('premium.viewPremium')}
        onPress={() => navigation.navigate('Premium')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
