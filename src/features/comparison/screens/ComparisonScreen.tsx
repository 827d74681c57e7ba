import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DisclaimerFooter } from '@/components/layout/DisclaimerFooter';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ProfileSelector } from '@/components/ProfileSelector';
import { EmptyState } from '@/components/status/EmptyState';
import { DictionaryCardSheet } from '@/features/cards';
import { UnreadableProfilesNotice } from '@/features/profiles';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProfiles } from '@/hooks/useProfiles';
import { spacing } from '@/theme/tokens';

import { ComparisonTable } from '../components/ComparisonTable';
import { ProductCard } from '../components/ProductCard';
import { ProductNotices } from '../components/ProductNotices';
import { useComparison } from '../hooks/useComparison';

const TABLE_ITEM_TYPES = ['allergen', 'word', 'additive'] as const;

export function ComparisonScreen(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { hasFamily } = useProfiles();
  const {
    hasBothProducts,
    products,
    rows,
    countAvoidedRows,
    cardItemId,
    setCardItemId,
    openResult,
  } = useComparison();
  const header = <NavigationHeader title={t('common.compare')} />;

  if (!hasBothProducts) {
    return (
      <ScrollScreen header={header}>
        <EmptyState title={t('result.missing.title')} message={t('result.missing.message')} />
      </ScrollScreen>
    );
  }
  return (
    <>
      <ScrollScreen
        header={header}
        footer={<DisclaimerFooter />}
        footerVariant="bar"
        gap={spacing.md}
      >
        <UnreadableProfilesNotice />
        {hasFamily && <ProfileSelector getHitCount={countAvoidedRows} />}
        <View style={[styles.products, !isLargeText && styles.sideBySide]}>
          {products.map((product, index) => (
            <ProductCard
              key={product.scan.id}
              product={product}
              ordinal={index + 1}
              onPress={() => openResult(product.scan.id)}
            />
          ))}
        </View>
        {products.map((product, index) => (
          <ProductNotices key={product.scan.id} product={product} ordinal={index + 1} />
        ))}
        <AppText variant="footnote" color="textSecondary" style={styles.dashNote}>
          {t('comparison.dashNote')}
        </AppText>
        {TABLE_ITEM_TYPES.map((itemType) => (
          <ComparisonTable
            key={itemType}
            itemType={itemType}
            rows={rows}
            onOpenCard={setCardItemId}
          />
        ))}
      </ScrollScreen>
      <DictionaryCardSheet itemId={cardItemId} onClose={() => setCardItemId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  products: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  dashNote: { paddingHorizontal: spacing.xxs },
});
