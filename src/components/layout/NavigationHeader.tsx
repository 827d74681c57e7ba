import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { headerRow, LARGE_FONT_SCALE, MIN_TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from '../AppText';
import { IconButton } from '../buttons/IconButton';

interface NavigationHeaderProps {
  title: string;
  dismissal?: 'back' | 'close';
  action?: ReactNode;
}

export function NavigationHeader({
  title,
  dismissal = 'back',
  action,
}: NavigationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isNarrowWindow = useIsNarrowWindow();
  const [actionWidth, setActionWidth] = useState(MIN_TOUCH_TARGET);

  return (
    <View style={styles.header}>
      {/* As wide as the action, which centers the title. It shrinks first when space is short. */}
      <View style={[styles.leading, { flexBasis: actionWidth }]}>
        <IconButton
          icon={dismissal === 'back' ? ChevronLeft : X}
          label={t(`common.${dismissal}`)}
          onPress={goBack}
        />
      </View>
      <AppText
        variant={isNarrowWindow ? 'bodyBold' : 'heading'}
        role="heading"
        align="center"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View
        style={styles.action}
        onLayout={(event) => setActionWidth(event.nativeEvent.layout.width)}
      >
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...headerRow, justifyContent: 'space-between' },
  leading: { flexShrink: 100_000, minWidth: MIN_TOUCH_TARGET },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { minWidth: MIN_TOUCH_TARGET },
});
