import type { Purpose } from '@/domain/dictionary/purpose';

/** Colors that do not follow the theme: the camera view, the app mark and drawn packs. */
export const fixedColors = {
  cameraBackground: '#0D1322',
  cameraControl: '#0D1322B8',
  onCameraControl: '#FFFFFF',
  brandPrimary: '#253C66',
  brandAccent: '#FFD45E',
  illustrationPaper: '#FFFEFB',
  illustrationPaperTinted: '#FAF6ED',
  illustrationInk: '#1A2338',
  illustrationLine: '#B9C3D6',
  illustrationLens: '#FFF0C2',
  illustrationBlush: '#F9C1B4',
  illustrationPack: '#F4BCC2',
} as const;

export const lightColors = {
  background: '#FAF6ED',
  surface: '#FFFEFB',
  surfaceSecondary: '#F2ECDF',
  border: '#E6DFD0',
  borderControl: '#857F72',
  textPrimary: '#1A2338',
  textSecondary: '#586072',
  primary: '#253C66',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EAF6',
  highlight: '#FFD45E',
  onHighlight: '#1A2338',
  highlightContainer: '#FFF0C2',
  highlightBorder: '#A06E00',
  error: '#B03A32',
  onError: '#FFFFFF',
  errorContainer: '#FBE7E3',
  scrim: '#0D132280',
  cardShadow: '#3C2D0F0D',
};

export type ThemeColors = typeof lightColors;

export type ColorToken = keyof ThemeColors;

export const darkColors: ThemeColors = {
  background: '#0D1322',
  surface: '#182033',
  surfaceSecondary: '#242E45',
  border: '#303B55',
  borderControl: '#7F8BA5',
  textPrimary: '#F4F1E9',
  textSecondary: '#AEB7CA',
  primary: '#A9C4F5',
  onPrimary: '#10203F',
  primaryContainer: '#253659',
  highlight: '#F5CB5C',
  onHighlight: '#1A2338',
  highlightContainer: '#3A301F',
  highlightBorder: '#F5CB5C',
  error: '#FFA69C',
  onError: '#3D0B07',
  errorContainer: '#42211F',
  scrim: '#00000099',
  cardShadow: '#00000000',
};

export interface ColorPair {
  foreground: string;
  container: string;
}

export const lightPurposeColors: Record<Purpose, ColorPair> = {
  preservative: { foreground: '#35578F', container: '#E2EAF8' },
  colour: { foreground: '#7545A0', container: '#F0E6F9' },
  seasoning: { foreground: '#72553C', container: '#F1E8DD' },
  sweetener: { foreground: '#8F3F7E', container: '#F8E6F3' },
  emulsifier: { foreground: '#14657F', container: '#DDEFF5' },
  flavouring: { foreground: '#514FA8', container: '#E8E7FB' },
  thickener: { foreground: '#176862', container: '#DCF0ED' },
  antioxidant: { foreground: '#46625F', container: '#E4ECE9' },
  acidulant: { foreground: '#59631F', container: '#EDF0D8' },
  other: { foreground: '#565D6E', container: '#EAEBEF' },
};

export const darkPurposeColors: Record<Purpose, ColorPair> = {
  preservative: { foreground: '#AAC5F5', container: '#22334F' },
  colour: { foreground: '#D5B5F5', container: '#372A50' },
  seasoning: { foreground: '#DEC2A6', container: '#3A312B' },
  sweetener: { foreground: '#EDB0E0', container: '#432944' },
  emulsifier: { foreground: '#90D3EA', container: '#173948' },
  flavouring: { foreground: '#BEBCFA', container: '#2D2E59' },
  thickener: { foreground: '#8CD8CF', container: '#173B3C' },
  antioxidant: { foreground: '#B0CBC6', container: '#28363B' },
  acidulant: { foreground: '#C9D38E', container: '#313725' },
  other: { foreground: '#C0C6D4', container: '#2E3547' },
};
