import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { IconText } from '@/components/icons/IconText';
import { fixedColors } from '@/theme/colors';
import { corners, spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

/** Part of the drawing, so it is Japanese in every language. */
const PRINTED_LINES = [
  { x: 20, y: 35, text: '名称' },
  { x: 52, y: 35, text: 'クッキー' },
  { x: 20, y: 49, text: '原材料名' },
  { x: 52, y: 49, text: '小麦粉（国内製造）、バター、' },
  { x: 52, y: 59, text: '砂糖、卵、食塩／膨張剤、香料' },
  { x: 52, y: 69, text: '（一部に小麦・卵・乳を含む）' },
  { x: 20, y: 83, text: '内容量' },
  { x: 52, y: 83, text: '10枚' },
  { x: 20, y: 96, text: '保存方法' },
  { x: 52, y: 96, text: '涼しい場所で保存' },
];

const TABLE_PATH = 'M17 26H151V100H17ZM17 39H151M17 74H151M17 87H151M49 26V100';

/** Faint, offset copies imitate blur. */
const BLUR_OFFSETS = ['-0.9 0', '0.9 0', '0 -0.9', '0 0.9'];

export function PhotoExample({ quality }: { quality: 'good' | 'bad' }): ReactElement {
  const { t } = useTranslation();
  const isGood = quality === 'good';

  return (
    <View
      accessible
      role="img"
      aria-label={t(`scan.tips.${quality}ExampleLabel`)}
      style={styles.example}
    >
      <View style={styles.pack}>
        <Svg width="100%" height="100%" viewBox="0 0 168 126">
          <G
            transform={
              isGood
                ? undefined
                : 'translate(84 63) rotate(-17) skewX(12) scale(0.78 0.66) translate(-84 -63)'
            }
          >
            <Rect
              x={11}
              y={20}
              width={146}
              height={86}
              rx={3}
              fill={fixedColors.illustrationPaper}
            />
            {isGood ? (
              <PrintedTable />
            ) : (
              BLUR_OFFSETS.map((offset) => (
                <G key={offset} transform={`translate(${offset})`} opacity={0.22}>
                  <PrintedTable />
                </G>
              ))
            )}
          </G>
        </Svg>
      </View>
      <IconText icon={isGood ? Check : X} align="center" gap={spacing.xs} variant="labelBold">
        {t(`scan.tips.${quality}Example`)}
      </IconText>
    </View>
  );
}

function PrintedTable(): ReactElement {
  return (
    <G fill={fixedColors.illustrationInk}>
      <Path d={TABLE_PATH} fill="none" stroke={fixedColors.illustrationInk} strokeWidth={0.6} />
      {PRINTED_LINES.map(({ x, y, text }) => (
        <Text key={text} x={x} y={y} fontFamily={fontFamilies.regular} fontSize={6.6}>
          {text}
        </Text>
      ))}
    </G>
  );
}

const styles = StyleSheet.create({
  example: { gap: spacing.sm },
  pack: { ...corners.field, height: 124, backgroundColor: fixedColors.illustrationPack },
});
