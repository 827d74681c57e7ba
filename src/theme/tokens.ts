export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  section: 24,
  xl: 32,
} as const;

/** Spread into a style: `{ ...corners.card }`. */
export const corners = {
  tag: { borderRadius: 6, borderCurve: 'continuous' },
  chip: { borderRadius: 12, borderCurve: 'continuous' },
  field: { borderRadius: 16, borderCurve: 'continuous' },
  card: { borderRadius: 22, borderCurve: 'continuous' },
  sheet: { borderTopLeftRadius: 30, borderTopRightRadius: 30, borderCurve: 'continuous' },
  full: { borderRadius: 999 },
} as const;

/** Spread into the style of a container that holds a screen's or a sheet's content. */
export const contentColumn = {
  width: '100%',
  maxWidth: 560,
  alignSelf: 'center',
  paddingHorizontal: spacing.screen,
} as const;

/** Spread into the style of the row of controls at the top of a screen. */
export const headerRow = {
  ...contentColumn,
  minHeight: 56,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
} as const;

export const iconSizes = { tiny: 13, small: 16, regular: 20, bar: 22, tile: 28 } as const;

export const durationsMs = {
  press: 100,
  selection: 180,
  sheetIn: 280,
  sheetOut: 200,
  cropZoom: 280,
  sectionStagger: 40,
  skeletonDelay: 150,
} as const;

/** A Reanimated CSS animation, for the style of an `Animated.View`. */
export const fadeIn = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: durationsMs.selection,
  animationFillMode: 'backwards',
} as const;

export const MIN_TOUCH_TARGET = 44;

/** From this font scale, columns stack, and titles and bars stop growing. */
export const LARGE_FONT_SCALE = 1.3;

export const MAX_FONT_SCALE = 2;
