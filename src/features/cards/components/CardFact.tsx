import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { useFormatList } from '@/i18n/useFormatList';

const IDEOGRAPHIC_SPACE = '\u3000';

interface CardFactProps {
  label: string;
  values: readonly string[];
}

/** A line such as "別名　赤色102号、赤102". Without values it renders nothing. */
export function CardFact({ label, values }: CardFactProps): ReactElement | null {
  const formatList = useFormatList();
  if (values.length === 0) {
    return null;
  }
  return (
    <AppText variant="label" color="textSecondary">
      <AppText variant="labelBold" color="textSecondary">
        {label}
      </AppText>
      {IDEOGRAPHIC_SPACE}
      {formatList(values)}
    </AppText>
  );
}
