import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconText } from '@/components/IconText';
import type { AvoidNote } from '@/domain/avoidList/findAvoidNotes';
import { getAllergen, getAllergenName } from '@/domain/dictionary/allergens';
import { getEntry, getEntryName } from '@/domain/dictionary/entries';
import type { Language } from '@/domain/language';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme/tokens';

function listAvoidedNames(note: AvoidNote, language: Language): string[] {
  return note.type === 'relatedFood'
    ? note.allergenIds.map((id) => getAllergenName(getAllergen(id), language))
    : note.entryIds.map((id) => getEntryName(getEntry(id), language));
}

export function AvoidNotes({ notes }: { notes: AvoidNote[] }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  if (notes.length === 0) {
    return null;
  }

  return (
    <View style={styles.notes}>
      {notes.map((note) => (
        <IconText
          key={note.type + note.printedText}
          icon={Info}
          align="top"
          variant="label"
          color="textSecondary"
        >
          {t(`result.notes.${note.type}`, {
            printedText: note.printedText,
            names: listAvoidedNames(note, language).join(t('common.listSeparator')),
          })}
        </IconText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
