import BookOpen from 'lucide-react-native/icons/book-open';
import Columns2 from 'lucide-react-native/icons/columns-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/components/buttons/HeaderButton';
import { IconButton } from '@/components/buttons/IconButton';
import { TabHeader } from '@/components/layout/TabHeader';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import type { ComparisonSelection } from '../hooks/useComparisonSelection';

interface HistoryHeaderProps {
  selection: ComparisonSelection;
  canCompare: boolean;
  onOpenDictionary: () => void;
}

export function HistoryHeader({
  selection,
  canCompare,
  onOpenDictionary,
}: HistoryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const CompareButton = useIsNarrowWindow() ? IconButton : HeaderButton;

  if (selection.selectedScanIds !== null) {
    return (
      <TabHeader
        title={t('history.selection.title')}
        actions={
          <HeaderButton icon={X} label={t('common.cancel')} onPress={selection.cancelSelection} />
        }
      />
    );
  }
  return (
    <TabHeader
      title={t('common.tabs.History')}
      actions={
        <>
          {canCompare && (
            <CompareButton
              icon={Columns2}
              label={t('common.compare')}
              onPress={selection.startSelection}
            />
          )}
          <IconButton
            icon={BookOpen}
            label={t('history.openDictionary')}
            onPress={onOpenDictionary}
          />
        </>
      }
    />
  );
}
