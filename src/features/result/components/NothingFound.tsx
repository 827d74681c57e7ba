import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconText } from '@/components/icons/IconText';
import { spacing } from '@/theme/tokens';

export function NothingFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconText
      icon={TextSearch}
      iconSize="regular"
      iconColor="textSecondary"
      variant="label"
      style={styles.row}
    >
      {t('result.nothingFound')}
    </IconText>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.xs } });
