import type { ReactNode } from 'react';

import { Snackbar } from './Snackbar';
import { usePresentedSheetId } from '../sheet/sheetQueue';

/** A presented sheet covers the app, so it draws the snackbar instead. */
export function AppSnackbar(): ReactNode {
  return usePresentedSheetId() === undefined && <Snackbar />;
}
