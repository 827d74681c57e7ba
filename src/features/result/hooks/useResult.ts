import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { AvoidHit } from '@/domain/avoidList/avoidHit';
import { findAvoidHits } from '@/domain/avoidList/findAvoidHits';
import { type AvoidNote, findAvoidNotes } from '@/domain/avoidList/findAvoidNotes';
import { findHoneyGuidance, type HoneyGuidance } from '@/domain/infant/findHoneyGuidance';
import type { Profile } from '@/domain/profile/profile';
import { useProfiles } from '@/hooks/useProfiles';
import type { LoadedScan } from '@/hooks/useScan';
import type { RootNavigation } from '@/navigation/routes';
import { useStores } from '@/stores/storesContext';

interface ResultState {
  selectedProfile: Profile;
  hasFamily: boolean;
  hits: AvoidHit[];
  hitIds: string[];
  notes: AvoidNote[];
  honeyGuidance: HoneyGuidance | null;
  getHitCount: (profile: Profile) => number;
  retrySave: () => void;
  addPhoto: () => void;
  addProfile: () => void;
  editAvoidList: () => void;
  startComparison: () => void;
  scanAnother: () => void;
}

export function useResult({ scan, analysis }: LoadedScan): ResultState {
  const navigation = useNavigation<RootNavigation>();
  const stores = useStores();
  const { profiles, hasFamily, selectedProfile } = useProfiles();
  const hits = useMemo(() => findAvoidHits(analysis, selectedProfile), [analysis, selectedProfile]);

  return {
    selectedProfile,
    hasFamily,
    hits,
    hitIds: hits.map(({ id }) => id),
    notes: findAvoidNotes(analysis, selectedProfile),
    honeyGuidance: findHoneyGuidance(analysis, scan.productName, profiles, new Date()),
    getHitCount: (profile) => findAvoidHits(analysis, profile).length,
    retrySave: () => void stores.scans.getState().retrySave(scan.id),
    addPhoto: () => navigation.navigate('Review', { scanId: scan.id, startsWithAddPhoto: true }),
    addProfile: () => navigation.navigate('ProfileEditor'),
    editAvoidList: () => navigation.navigate('ProfileEditor', { profileId: selectedProfile.id }),
    startComparison: () =>
      navigation.popTo('Tabs', { screen: 'History', params: { compareScanId: scan.id } }),
    scanAnother: () => navigation.popTo('Tabs', { screen: 'Scan' }),
  };
}
