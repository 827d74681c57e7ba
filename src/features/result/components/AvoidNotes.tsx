import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconText } from '@/components/icons/IconText';
import type { AvoidNote } from '@/domain/avoidList/findAvoidNotes';
import { getItemName } from '@/domain/dictionary/getItemName';
import type { Language } from '@/domain/language';
import { useFormatList } from '@/i18n/useFormatList';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme/tokens';

function listAvoidedNames(note: AvoidNote, language: Language): string[] {
  if (note.type === 'mentionedWord') {
    return [];
  }
  const itemIds = note.type === 'relatedFood' ? note.allergenIds : note.entryIds;
  return itemIds.map((id) => getItemName(id, language));
}

export function AvoidNotes({ notes }: { notes: AvoidNote[] }): ReactElement | null {
  const { t } = useTranslation();
  const formatList = useFormatList();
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
            names: formatList(listAvoidedNames(note, language)),
          })}
        </IconText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
