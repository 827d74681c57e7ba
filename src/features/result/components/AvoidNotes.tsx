import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { AvoidNote } from '@/domain/avoidList/findAvoidNotes';
import { getAllergen, getAllergenName } from '@/domain/dictionary/allergens';
import { getEntry, getEntryName } from '@/domain/dictionary/entries';
import type { Language } from '@/domain/language';
import { useLanguage } from '@/i18n/useLanguage';
import { useTheme } from '@/theme/theme';
import { iconSizes, spacing } from '@/theme/tokens';

function listAvoidedNames(note: AvoidNote, language: Language): string[] {
  return note.type === 'relatedFood'
    ? note.allergenIds.map((id) => getAllergenName(getAllergen(id), language))
    : note.entryIds.map((id) => getEntryName(getEntry(id), language));
}

export function AvoidNotes({ notes }: { notes: AvoidNote[] }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  if (notes.length === 0) {
    return null;
  }

  return (
    <View style={styles.notes}>
      {notes.map((note) => (
        <View key={note.type + note.printedText} style={styles.note}>
          <View style={styles.icon}>
            <Info color={colors.textSecondary} size={iconSizes.small} />
          </View>
          <AppText variant="label" color="textSecondary" style={styles.text}>
            {t(`result.notes.${note.type}`, {
              printedText: note.printedText,
              names: listAvoidedNames(note, language).join(t('common.listSeparator')),
            })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  note: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
