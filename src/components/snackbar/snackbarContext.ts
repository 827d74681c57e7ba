import { createContext, useContext } from 'react';

export interface SnackbarRequest {
  message: string;
  /** Raises the snackbar by this many points, over controls that must stay reachable. */
  extraOffset?: number;
  action?: { label: string; onPress: () => void };
  /** Called when the snackbar times out or is replaced, and not when its action is pressed. */
  onExpire?: () => void;
}

type ShowSnackbar = (request: SnackbarRequest) => void;

interface VisibleSnackbar {
  request: SnackbarRequest;
  pressAction: () => void;
}

export const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);

export const VisibleSnackbarContext = createContext<VisibleSnackbar | null>(null);

export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(ShowSnackbarContext);
  if (showSnackbar === null) {
    throw new Error('useShowSnackbar requires a SnackbarProvider');
  }
  return showSnackbar;
}
