import Crop from 'lucide-react-native/icons/crop';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/buttons/Button';
import { IconTile } from '@/components/icons/IconTile';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTitleVariant } from '@/hooks/useTitleVariant';
import { spacing } from '@/theme/tokens';

interface UnreadablePanelProps extends PropsWithChildren {
  onReread: () => void;
  onAiRead: () => void;
  onTypeText: () => void;
  onReport: () => void;
}

/** The children are notices, shown directly above the row for AI read. */
export function UnreadablePanel({
  onReread,
  onAiRead,
  onTypeText,
  onReport,
  children,
}: UnreadablePanelProps): ReactElement {
  const { t } = useTranslation();
  const titleVariant = useTitleVariant();
  useAnnouncement(t('review.unreadable.title'));

  return (
    <View style={styles.panel}>
      <View style={styles.texts}>
        <AppText variant={titleVariant} role="heading" align="center">
          {t('review.unreadable.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('review.unreadable.message')}
        </AppText>
      </View>
      <Button icon={Crop} label={t('review.reread')} onPress={onReread} />
      {children}
      <ListCard>
        <ListRow
          leading={<IconTile icon={Sparkles} />}
          title={t('aiRead.open')}
          detail={t('review.unreadable.aiReadDetail')}
          onPress={onAiRead}
        />
        <ListRow
          leading={<IconTile icon={KeyboardIcon} />}
          title={t('scan.typeText')}
          detail={t('review.unreadable.typeDetail')}
          onPress={onTypeText}
        />
        <ListRow
          leading={<IconTile icon={MessageSquareText} />}
          title={t('report.title')}
          detail={t('review.unreadable.reportDetail')}
          onPress={onReport}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingTop: spacing.md },
  texts: { gap: spacing.xs },
});
