import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { canAnalyzeDraft } from '@/domain/scanDraft/scanDraft';
import { useChargeScan, useScanAllowance } from '@/features/premium';
import type { RootNavigation } from '@/navigation/routes';
import { getScanContent } from '@/stores/scanDraft/getScanContent';
import { useStores } from '@/stores/storesContext';

/** Saves the draft and shows its result. Only a new scan is charged. Result reports a failed save. */
export function useAnalyzeDraft(): () => void {
  const { scanDraft, scans, trackEvent } = useStores();
  const { canScan } = useScanAllowance();
  const chargeScan = useChargeScan();
  const navigation = useNavigation<RootNavigation>();

  return () => {
    const { draft, submitDraft } = scanDraft.getState();
    if (draft === null || draft.isSubmitted || !canAnalyzeDraft(draft)) {
      return;
    }
    const { scanId, source, usedAi } = draft;
    const content = getScanContent(draft);
    Keyboard.dismiss();

    if (draft.savedScan) {
      submitDraft();
      void scans.getState().updateScan(scanId, content);
      navigation.goBack();
    } else if (canScan) {
      submitDraft();
      const countedAsQuota = chargeScan(scanId);
      void scans.getState().createScan({ ...content, id: scanId, source, countedAsQuota });
      trackEvent({ name: 'scanAnalyzed', source, photoCount: content.photos.length, usedAi });
      navigation.replace('Result', { scanId });
    } else {
      // Premium has expired since the capture. The draft stays open underneath.
      navigation.navigate('Premium');
    }
  };
}
