import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TierTag } from '@/components/chips/TierTag';
import { getAllergenIcon } from '@/components/icons/getAllergenIcon';
import { IconTile } from '@/components/icons/IconTile';
import { PurposeTile } from '@/components/icons/PurposeTile';
import { PURPOSE_NAMES } from '@/domain/dictionary/purposeNames';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/i18n/useLanguage';
import { useTheme } from '@/theme/theme';
import { LARGE_FONT_SCALE } from '@/theme/tokens';

import type { CardSubject } from '../cardSubject';

const TILE_SIZE = 52;

export function CardTile({ subject }: { subject: CardSubject }): ReactElement | null {
  if (useIsLargeText()) {
    return null;
  }
  return subject.type === 'allergen' ? (
    <IconTile icon={getAllergenIcon(subject.id)} size={TILE_SIZE} />
  ) : (
    <PurposeTile purpose={subject.purpose} size={TILE_SIZE} />
  );
}

export function CardOverline({ subject }: { subject: CardSubject }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { purposeColors } = useTheme();

  if (subject.type === 'allergen') {
    return (
      <View style={styles.row}>
        <AppText variant="labelBold" color="primary" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
          {t('cards.allergen')}
        </AppText>
        <TierTag tier={subject.allergen.tier} />
      </View>
    );
  }
  const { entry, purpose } = subject;
  const purposeName = entry.use?.purpose === purpose ? entry.use.name : PURPOSE_NAMES[purpose];
  return (
    <AppText
      variant="labelBold"
      maxFontSizeMultiplier={LARGE_FONT_SCALE}
      style={{ color: purposeColors[purpose].foreground }}
    >
      {entry.isCollective ? t('common.collectiveName') : purposeName[language]}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
