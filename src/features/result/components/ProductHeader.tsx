import { isThisYear } from 'date-fns/isThisYear';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import { ScanThumbnail } from '@/components/ScanThumbnail';
import type { Scan } from '@/domain/scan/scan';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProductName } from '@/hooks/useProductName';
import { useTitleVariant } from '@/hooks/useTitleVariant';
import { useFormatDate } from '@/i18n/useFormatDate';
import { spacing } from '@/theme/tokens';

import { RenameSheet } from './RenameSheet';

/** A longer name is set smaller, so that it does not push the banner off the first screen. */
const MAX_TITLE_LENGTH = 24;

interface ProductHeaderProps {
  scan: Scan;
  isSaved: boolean;
}

export function ProductHeader({ scan, isSaved }: ProductHeaderProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const isLargeText = useIsLargeText();
  const titleVariant = useTitleVariant();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = useProductName(scan);
  const time = formatDate(
    scan.createdAt,
    isThisYear(scan.createdAt) ? 'monthDayTime' : 'fullDateTime',
  );

  return (
    <View>
      <View style={styles.header}>
        {!isLargeText && <ScanThumbnail imageFileName={scan.imageFileNames[0]} />}
        <View style={styles.texts}>
          <AppText
            variant={name.length > MAX_TITLE_LENGTH ? 'heading' : titleVariant}
            role="heading"
          >
            {name}
          </AppText>
          <View style={styles.details}>
            <AppText variant="label" color="textSecondary">
              {isSaved ? t('result.savedAt', { time }) : time}
            </AppText>
            <Touchable onPress={() => setIsRenaming(true)} style={styles.renameButton}>
              <AppText variant="labelBold" color="primary">
                {t('result.rename')}
              </AppText>
            </Touchable>
          </View>
        </View>
      </View>
      <RenameSheet scan={scan} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  // The padding makes a 44-point target, and the margin takes it out of the layout.
  renameButton: { padding: spacing.md, margin: -spacing.md },
});
