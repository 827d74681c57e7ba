import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { searchScans } from '@/domain/history/searchScans';
import { parseSearchTerms, type SearchTerm } from '@/domain/history/searchTerms';
import type { Scan } from '@/domain/scan/scan';
import type { ScanHistory } from '@/hooks/useScans';
import { useStores } from '@/stores/storesContext';

export interface HistorySearch {
  /** False when there is nothing to search. */
  isAvailable: boolean;
  query: string;
  terms: SearchTerm[];
  /** All of the scans when there are no terms. */
  matchingScans: Scan[];
  /** The search field's React key: it holds its own text, and `clearSearch` resets that. */
  fieldKey: number;
  setQuery: (query: string) => void;
  clearSearch: () => void;
}

export function useHistorySearch({ scans, status }: ScanHistory): HistorySearch {
  const { trackEvent } = useStores();
  const [query, setQuery] = useState('');
  const [fieldKey, setFieldKey] = useState(0);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const matchingScans = useMemo(() => searchScans(scans, terms), [scans, terms]);

  const isAvailable = scans.length > 0 || status === 'loading';
  // With the field gone, a remaining query would hide the next scan.
  if (!isAvailable && query !== '') {
    setQuery('');
  }

  const trackSearch = useEffectEvent(() =>
    trackEvent({ name: 'historySearched', resultCount: matchingScans.length }),
  );
  useEffect(() => {
    if (terms.length > 0 && status === 'loaded') {
      trackSearch();
    }
  }, [terms, status]);

  return {
    isAvailable,
    query,
    terms,
    matchingScans,
    fieldKey,
    setQuery,
    clearSearch() {
      setQuery('');
      setFieldKey(fieldKey + 1);
    },
  };
}
