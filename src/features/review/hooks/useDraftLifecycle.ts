import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { RootNavigation, RootStackParamList } from '@/navigation/routes';
import { useStores } from '@/stores/storesContext';

type DraftStatus = 'loading' | 'ready' | 'unavailable';

/** Starts a draft from the route's saved scan, if it names one, and discards the draft with the screen. */
export function useDraftLifecycle(params: RootStackParamList['Review']): DraftStatus {
  const { scanDraft, scans } = useStores();
  const navigation = useNavigation<RootNavigation>();
  const [savedScan] = useState(() => params && scans.getState().findScan(params.scanId));
  const hasDraft = useStore(scanDraft, ({ draft }) => draft !== null);
  const shouldAddPhoto = hasDraft && params?.startsWithAddPhoto === true;

  useEffect(() => {
    const { startDraftFromScan, discardDraft } = scanDraft.getState();
    if (savedScan) {
      void startDraftFromScan(savedScan, scans.getState().getImageUri);
    }
    return discardDraft;
  }, [savedScan, scanDraft, scans]);

  useEffect(() => {
    if (shouldAddPhoto) {
      navigation.navigate('AddPhoto');
    }
  }, [shouldAddPhoto, navigation]);

  if (hasDraft) {
    return 'ready';
  }
  return savedScan ? 'loading' : 'unavailable';
}
