import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { playHaptic } from '@/device/haptics';
import type { TabScreenProps } from '@/navigation/routes';

type HistoryScreenProps = TabScreenProps<'History'>;

export interface ComparisonSelection {
  /** In the order of selection; null while the user is not choosing. */
  selectedScanIds: string[] | null;
  startSelection: () => void;
  cancelSelection: () => void;
  /** A third scan replaces the second, so that one product can be compared with several. */
  toggleScan: (scanId: string) => void;
  openComparison: () => void;
}

function listPreselectedIds(compareScanId: string | undefined): string[] | null {
  return compareScanId === undefined ? null : [compareScanId];
}

export function useComparisonSelection(): ComparisonSelection {
  const navigation = useNavigation<HistoryScreenProps['navigation']>();
  const compareScanId = useRoute<HistoryScreenProps['route']>().params?.compareScanId;
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const selectedScanIds = chosenIds ?? listPreselectedIds(compareScanId);
  const isSelecting = selectedScanIds !== null;

  const cancelSelection = useCallback(() => {
    setChosenIds(null);
    navigation.setParams({ compareScanId: undefined });
  }, [navigation]);

  const toggleScan = useCallback(
    (scanId: string) => {
      playHaptic('selection');
      setChosenIds((previousIds) => {
        const ids = previousIds ?? listPreselectedIds(compareScanId) ?? [];
        return ids.includes(scanId)
          ? ids.filter((id) => id !== scanId)
          : [...ids.slice(0, 1), scanId];
      });
    },
    [compareScanId],
  );

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isSelecting ? 'none' : 'flex' } });
  }, [isSelecting, navigation]);

  useEffect(
    () => (isSelecting ? navigation.addListener('blur', cancelSelection) : undefined),
    [isSelecting, navigation, cancelSelection],
  );

  useEffect(() => {
    if (!isSelecting || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      cancelSelection();
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting, cancelSelection]);

  return {
    selectedScanIds,
    startSelection: () => setChosenIds([]),
    cancelSelection,
    toggleScan,
    openComparison() {
      const [firstId, secondId] = selectedScanIds ?? [];
      if (firstId !== undefined && secondId !== undefined) {
        navigation.navigate('Comparison', { scanIds: [firstId, secondId] });
      }
    },
  };
}
