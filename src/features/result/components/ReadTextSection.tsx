import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { Section } from '@/components/layout/Section';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { AnnotatedText, type AnnotatedTextProps, getMarkStyle } from './AnnotatedText';

const LEGEND = [
  { name: 'avoided', mark: 'avoided' },
  { name: 'allergen', mark: 'allergen' },
  { name: 'indirect', mark: 'indirect' },
  { name: 'additive', mark: 'other' },
] as const;

export function ReadTextSection(props: AnnotatedTextProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Section title={t('common.readText')}>
      <Card style={styles.card}>
        <AnnotatedText {...props} />
        <Divider />
        <View aria-hidden style={styles.legend}>
          {LEGEND.map(({ name, mark }) => (
            <AppText
              key={name}
              variant="footnote"
              style={[styles.sample, getMarkStyle(mark, theme)]}
            >
              {t(`result.readText.legend.${name}`)}
            </AppText>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  sample: { paddingHorizontal: spacing.xxs },
});
