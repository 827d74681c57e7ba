import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RadioMark } from '@/components/icons/RadioMark';
import { ReadWarnings } from '@/components/status/ReadWarnings';
import { findAvoidNotes } from '@/domain/avoidList/findAvoidNotes';
import { findHoneyGuidance } from '@/domain/infant/findHoneyGuidance';
import { AvoidNotes, HoneyNotice } from '@/features/result';
import { useProductName } from '@/hooks/useProductName';
import { useProfiles } from '@/hooks/useProfiles';
import type { LoadedScan } from '@/hooks/useScan';
import { spacing } from '@/theme/tokens';

interface ProductNoticesProps {
  product: LoadedScan;
  ordinal: number;
}

/** Result's warnings and notes. Without them, a truncated label would seem to have fewer items. */
export function ProductNotices({
  product: { scan, analysis },
  ordinal,
}: ProductNoticesProps): ReactElement | null {
  const { profiles, selectedProfile } = useProfiles();
  const name = useProductName(scan);
  const notes = findAvoidNotes(analysis, selectedProfile);
  const honeyGuidance = findHoneyGuidance(analysis, scan.productName, profiles, new Date());
  if (analysis.warnings.length + notes.length === 0 && honeyGuidance === null) {
    return null;
  }

  return (
    <View style={styles.notices}>
      <View style={styles.header}>
        <RadioMark isSelected ordinal={ordinal} />
        <AppText variant="labelBold" role="heading" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
      </View>
      <ReadWarnings warnings={analysis.warnings} />
      {honeyGuidance && <HoneyNotice guidance={honeyGuidance} />}
      <AvoidNotes notes={notes} />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
