import { useEffect } from 'react';

import { useStores } from '@/stores/storesContext';

/** Finishes the deletions and removes the temporary files of the previous launch. */
export function useScanMaintenance(): void {
  const { scans } = useStores();
  useEffect(() => {
    void scans.getState().cleanUpAfterLaunch();
  }, [scans]);
}
