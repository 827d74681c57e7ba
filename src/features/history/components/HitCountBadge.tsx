import type { ReactElement } from 'react';

import { AvoidFlag } from '@/components/icons/AvoidFlag';
import { IconText } from '@/components/icons/IconText';
import { createUseStyles } from '@/theme/createUseStyles';
import { corners, spacing } from '@/theme/tokens';

export function HitCountBadge({ hitCount }: { hitCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <IconText
      icon={AvoidFlag}
      iconSize="tiny"
      gap={3}
      variant="labelBold"
      color="onHighlight"
      style={styles.badge}
    >
      {hitCount}
    </IconText>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  badge: {
    ...corners.full,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    backgroundColor: colors.highlight,
  },
}));
