import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { type ScanHistory, useScans } from '@/hooks/useScans';
import type { TabScreenProps } from '@/navigation/routes';

import { type ComparisonSelection, useComparisonSelection } from './useComparisonSelection';
import { type HistorySearch, useHistorySearch } from './useHistorySearch';

interface HistoryScreenState extends ScanHistory {
  search: HistorySearch;
  selection: ComparisonSelection;
  openScan: (scanId: string) => void;
  openScanTab: () => void;
  openDictionary: () => void;
}

export function useHistoryScreen(): HistoryScreenState {
  const navigation = useNavigation<TabScreenProps<'History'>['navigation']>();
  const history = useScans();

  return {
    ...history,
    search: useHistorySearch(history),
    selection: useComparisonSelection(),
    openScan: useCallback(
      (scanId) => {
        Keyboard.dismiss();
        navigation.navigate('Result', { scanId });
      },
      [navigation],
    ),
    openScanTab: () => navigation.navigate('Scan'),
    openDictionary: () => navigation.navigate('Dictionary'),
  };
}
