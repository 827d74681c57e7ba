import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { compareLabels, type ComparisonRow } from '@/domain/comparison/compareLabels';
import type { Profile } from '@/domain/profile/profile';
import { useProfiles } from '@/hooks/useProfiles';
import { type LoadedScan, useScan } from '@/hooks/useScan';
import type { RootNavigation, RootScreenProps } from '@/navigation/routes';
import { useStores } from '@/stores/storesContext';

interface ComparisonState {
  /** History passes two scans that are in memory, so only a deletion can make this false. */
  hasBothProducts: boolean;
  products: LoadedScan[];
  rows: ComparisonRow[];
  countAvoidedRows: (profile: Profile) => number;
  /** The allergen or dictionary entry whose card is open. */
  cardItemId: string | null;
  setCardItemId: (itemId: string | null) => void;
  openResult: (scanId: string) => void;
}

export function useComparison(): ComparisonState {
  const navigation = useNavigation<RootNavigation>();
  const [firstId, secondId] = useRoute<RootScreenProps<'Comparison'>['route']>().params.scanIds;
  const { trackEvent } = useStores();
  const { selectedProfile } = useProfiles();
  const [cardItemId, setCardItemId] = useState<string | null>(null);

  const lookups = [useScan(firstId), useScan(secondId)];
  const products = lookups.filter((lookup) => lookup.status === 'loaded');
  const analyses = products.map(({ analysis }) => analysis);

  useEffect(() => trackEvent({ name: 'comparisonOpened' }), [trackEvent]);

  return {
    hasBothProducts: products.length === lookups.length,
    products,
    rows: compareLabels(analyses, selectedProfile),
    countAvoidedRows: (profile) =>
      compareLabels(analyses, profile).filter(({ isAvoided }) => isAvoided).length,
    cardItemId,
    setCardItemId,
    openResult: (scanId) => navigation.navigate('Result', { scanId }),
  };
}
