import ImagePlus from 'lucide-react-native/icons/image-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import type { IconComponent } from '@/components/icons/iconComponent';
import { IconText } from '@/components/icons/IconText';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';

interface ReviewLinksProps {
  onAddPhoto: () => void;
  /** Undefined when there is no photo to report. */
  onReport: (() => void) | undefined;
}

export function ReviewLinks({ onAddPhoto, onReport }: ReviewLinksProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Link icon={ImagePlus} label={t('common.addPhoto')} onPress={onAddPhoto} />
        {onReport && <Link icon={MessageSquareText} label={t('report.title')} onPress={onReport} />}
      </View>
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('review.freeNote')}
      </AppText>
    </View>
  );
}

interface LinkProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function Link({ icon, label, onPress }: LinkProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <IconText icon={icon} gap={spacing.xs} variant="labelBold" color="primary">
        {label}
      </IconText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.sm, paddingHorizontal: spacing.xxs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.md,
  },
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
