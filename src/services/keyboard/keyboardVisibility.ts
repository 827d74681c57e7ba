export interface KeyboardVisibility {
  getIsVisible: () => boolean;
  /** Returns the function that ends the subscription. */
  subscribe: (onChange: () => void) => () => void;
}
