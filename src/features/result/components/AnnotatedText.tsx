import { type ReactElement, useMemo } from 'react';
import { Text, type TextStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import type { AvoidHit } from '@/domain/avoidList/avoidHit';
import type { LabelAnalysis } from '@/domain/label/labelAnalysis';
import { annotateText, type TextMark } from '@/domain/result/annotateText';
import { type Theme, useTheme } from '@/theme/theme';
import { fontFamilies } from '@/theme/typography';

export function getMarkStyle(mark: TextMark, { colors, purposeColors }: Theme): TextStyle {
  switch (mark) {
    case 'avoided':
      return {
        fontFamily: fontFamilies.bold,
        color: colors.onHighlight,
        backgroundColor: colors.highlight,
      };
    case 'allergen':
      return { fontFamily: fontFamilies.bold, textDecorationLine: 'underline' };
    case 'indirect':
      // Android draws every underline solid; the regular weight still tells the two apart.
      return { textDecorationLine: 'underline', textDecorationStyle: 'dotted' };
    default:
      return {
        color: purposeColors[mark].foreground,
        backgroundColor: purposeColors[mark].container,
      };
  }
}

export interface AnnotatedTextProps {
  analysis: LabelAnalysis;
  hits: AvoidHit[];
}

export function AnnotatedText({ analysis, hits }: AnnotatedTextProps): ReactElement {
  const theme = useTheme();
  const segments = useMemo(() => annotateText(analysis, hits), [analysis, hits]);

  return (
    <AppText variant="annotated" selectable accessibilityLanguage="ja">
      {segments.map(({ text, mark }, index) =>
        mark === null ? (
          text
        ) : (
          <Text key={index} style={getMarkStyle(mark, theme)}>
            {text}
          </Text>
        ),
      )}
    </AppText>
  );
}
