import { LINESeedJP_400Regular } from '@expo-google-fonts/line-seed-jp/400Regular';
import { LINESeedJP_700Bold } from '@expo-google-fonts/line-seed-jp/700Bold';

/** Bold is a family of its own: `fontWeight` would make Android synthesize it from the regular. */
export const fontFamilies = { regular: 'LINESeedJP-Regular', bold: 'LINESeedJP-Bold' } as const;

export const fontAssets = {
  [fontFamilies.regular]: LINESeedJP_400Regular,
  [fontFamilies.bold]: LINESeedJP_700Bold,
};

const { regular, bold } = fontFamilies;

/** Every style has a `lineHeight`: at the font's default of 1.1 em, Japanese lines almost touch. */
export const typography = {
  metric: { fontFamily: bold, fontSize: 44, lineHeight: 48 },
  display: { fontFamily: bold, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 30 },
  titleSmall: { fontFamily: bold, fontSize: 18, lineHeight: 26 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 24 },
  bodyBold: { fontFamily: bold, fontSize: 15, lineHeight: 24 },
  annotated: { fontFamily: regular, fontSize: 15, lineHeight: 30 },
  label: { fontFamily: regular, fontSize: 13, lineHeight: 20 },
  labelBold: { fontFamily: bold, fontSize: 13, lineHeight: 20 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 18 },
  tag: { fontFamily: bold, fontSize: 11, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typography;
