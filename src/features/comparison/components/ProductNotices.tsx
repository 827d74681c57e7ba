import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RadioMark } from '@/components/RadioMark';
import { ReadWarnings } from '@/components/ReadWarnings';
import { findAvoidNotes } from '@/domain/avoidList/findAvoidNotes';
import { findHoneyGuidance } from '@/domain/infant/findHoneyGuidance';
import { AvoidNotes, HoneyNotice } from '@/features/result';
import { useProfiles } from '@/hooks/useProfiles';
import type { LoadedScan } from '@/hooks/useScan';
import { spacing } from '@/theme/tokens';

interface ProductNoticesProps {
  product: LoadedScan;
  ordinal: number;
}

/** What Result says of a product beyond its items. Without it, a cut-off label would look shorter. */
export function ProductNotices({
  product: { scan, analysis },
  ordinal,
}: ProductNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const { profiles, selectedProfile } = useProfiles();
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
          {scan.productName ?? t('common.unnamedLabel')}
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
