import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';

const NO_VALUE = '—';
/** A longer number is set smaller, so that it stays beside the guide's title. */
const MAX_METRIC_LENGTH = 2;

interface QuantityProps {
  value: number | null;
  unit: string;
  isProminent?: boolean;
}

/** A number and its unit as one text, which a screen reader speaks together. */
export function Quantity({ value, unit, isProminent = false }: QuantityProps): ReactElement {
  const prominentVariant = String(value).length > MAX_METRIC_LENGTH ? 'display' : 'metric';
  return (
    <AppText
      variant={isProminent ? prominentVariant : 'heading'}
      color={isProminent ? 'primary' : 'textPrimary'}
    >
      {value ?? NO_VALUE}
      <AppText
        variant={isProminent ? 'bodyBold' : 'footnote'}
        color={isProminent ? 'primary' : 'textSecondary'}
        // The unit inherits both from the number, so that the line has one height.
        maxFontSizeMultiplier={undefined}
        style={{ lineHeight: undefined }}
      >
        {` ${unit}`}
      </AppText>
    </AppText>
  );
}
