import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { getItemName } from '@/domain/dictionary/getItemName';
import type { LabelAnalysis } from '@/domain/label/labelAnalysis';
import { useLanguage } from '@/i18n/useLanguage';

import { getCardSubject } from '../cardSubject';
import { AllergenDetails } from './AllergenDetails';
import { AvoidButton } from './AvoidButton';
import { CardOverline, CardTile } from './CardHeading';
import { EntryDetails } from './EntryDetails';
import { OwnScans } from './OwnScans';
import { useCardNavigation } from '../hooks/useCardNavigation';

interface DictionaryCardSheetProps {
  /** The id of an entry or an allergen; null closes the sheet. */
  itemId: string | null;
  onClose: () => void;
  /** The scan from which the card was opened. The card then quotes its label. */
  origin?: { scanId: string; analysis: LabelAnalysis };
}

/** Keep it mounted. It opens the profile editor and other scans by itself. */
export function DictionaryCardSheet({
  itemId,
  onClose,
  origin,
}: DictionaryCardSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const card = useCardNavigation(itemId);
  if (card.currentItemId === undefined) {
    return null;
  }
  const subject = getCardSubject(card.currentItemId, origin?.analysis);

  return (
    <BottomSheet
      isOpen={card.isOpen}
      onClose={onClose}
      onClosed={card.onSheetClosed}
      onBack={card.previousItemId === undefined ? undefined : card.returnToPreviousCard}
      hasCloseButton
      title={getItemName(subject.id, language)}
      overline={<CardOverline subject={subject} />}
      leading={
        card.previousItemId === undefined ? (
          <CardTile subject={subject} />
        ) : (
          <IconButton
            icon={ChevronLeft}
            label={t('cards.backToCard', {
              name: getItemName(card.previousItemId, language),
            })}
            onPress={card.returnToPreviousCard}
          />
        )
      }
      actions={<AvoidButton subject={subject} />}
    >
      {subject.type === 'allergen' ? (
        <AllergenDetails subject={subject} />
      ) : (
        <EntryDetails
          subject={subject}
          onOpenMember={card.openMember}
          onAddWeight={card.editWeight}
        />
      )}
      <OwnScans itemId={subject.id} excludedScanId={origin?.scanId} onOpenScan={card.openScan} />
    </BottomSheet>
  );
}
