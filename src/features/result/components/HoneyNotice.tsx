import Baby from 'lucide-react-native/icons/baby';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/icons/IconTile';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { SourceLink } from '@/components/lists/SourceLink';
import { getHoneySource } from '@/domain/dictionary/sources';
import type { HoneyGuidance } from '@/domain/infant/findHoneyGuidance';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useProfiles } from '@/hooks/useProfiles';
import { useFormatList } from '@/i18n/useFormatList';
import { useLanguage } from '@/i18n/useLanguage';
import { createUseStyles } from '@/theme/createUseStyles';
import { spacing } from '@/theme/tokens';

export function HoneyNotice({ guidance }: { guidance: HoneyGuidance }): ReactElement {
  const { t } = useTranslation();
  const formatList = useFormatList();
  const language = useLanguage();
  const styles = useStyles();
  const { getProfileName } = useProfiles();
  const source = getHoneySource();
  const names = formatList(guidance.infants.map(getProfileName));
  useAnnouncement(t('result.honey.title'));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={Baby} size={44} />
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {t('result.honey.title')}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t('result.honey.infants', { names })}
          </AppText>
        </View>
      </View>
      <View style={styles.guidance}>
        <AppText variant="labelBold">
          {t('result.honey.found', { printedText: guidance.printedText })}
        </AppText>
        <AppText variant="label">{t('result.honey.guidance')}</AppText>
      </View>
      <Divider />
      <SourceLink title={source.title[language]} detail={source.body[language]} url={source.url} />
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { paddingBottom: spacing.xs, borderColor: colors.primary, borderWidth: 1.5 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  guidance: { gap: spacing.xs, paddingVertical: spacing.md },
}));
