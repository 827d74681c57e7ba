import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';

interface TableRowProps {
  label: ReactNode;
  /** One for each product. */
  cells: ReactNode[];
}

/** A label that does not fit beside the cells takes a line of its own, so no name is cut. */
export function TableRow({ label, cells }: TableRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <View style={styles.label}>{label}</View>
      <View style={[styles.cells, isLargeText && styles.fullWidth]}>
        {cells.map((cell, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    rowGap: spacing.xxs,
    paddingVertical: 7,
  },
  label: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  cells: { width: 168, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fullWidth: { width: '100%' },
  cell: { flex: 1, alignItems: 'center' },
});
