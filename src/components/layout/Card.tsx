import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createUseStyles } from '@/theme/createUseStyles';
import { getCardSurface } from '@/theme/surfaces';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createUseStyles(({ colors }) => ({ card: getCardSurface(colors) }));
