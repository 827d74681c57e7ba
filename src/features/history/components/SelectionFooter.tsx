import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/buttons/Button';
import { Divider } from '@/components/layout/Divider';
import { createUseStyles } from '@/theme/createUseStyles';
import { contentColumn, spacing } from '@/theme/tokens';

interface SelectionFooterProps {
  isComplete: boolean;
  onCompare: () => void;
}

/** Replaces the tab bar while the user chooses two scans. */
export function SelectionFooter({ isComplete, onCompare }: SelectionFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.bar, { paddingBottom: bottom }]}>
      <Divider />
      <View style={styles.content}>
        <Button
          icon={Columns2}
          label={t('history.selection.confirm')}
          isDisabled={!isComplete}
          onPress={onCompare}
        />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface },
  content: { ...contentColumn, paddingVertical: spacing.md },
}));
