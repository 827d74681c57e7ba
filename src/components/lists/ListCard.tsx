import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
