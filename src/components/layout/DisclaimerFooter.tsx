import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LARGE_FONT_SCALE } from '@/theme/tokens';

import { IconText } from '../icons/IconText';

export function DisclaimerFooter(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconText
      icon={Eye}
      align="center"
      variant="labelBold"
      maxFontSizeMultiplier={LARGE_FONT_SCALE}
    >
      {t('common.checkActualLabel')}
    </IconText>
  );
}
