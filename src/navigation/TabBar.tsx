import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import History from 'lucide-react-native/icons/history';
import ScanText from 'lucide-react-native/icons/scan-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import { createUseStyles } from '@/theme/createUseStyles';
import { useTheme } from '@/theme/theme';
import { corners, iconSizes, LARGE_FONT_SCALE, spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

const TABS = [
  { name: 'Scan', Icon: ScanText },
  { name: 'History', Icon: History },
  { name: 'Profiles', Icon: UsersRound },
] as const;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const activeRoute = state.routes[state.index];
  const screenStyle = activeRoute && descriptors[activeRoute.key]?.options.tabBarStyle;

  return (
    <Animated.View
      // iOS has no trait for `tablist`, and Android rejects `tabbar`.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[styles.bar, { paddingBottom: insets.bottom }, screenStyle]}
    >
      {TABS.map(({ name, Icon }) => {
        const isActive = activeRoute?.name === name;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {/* Not collapsable, or Android drops the radius when the background appears. */}
            <View collapsable={false} style={[styles.pill, isActive && styles.activePill]}>
              <Icon color={colors[color]} size={iconSizes.bar} />
            </View>
            <AppText
              variant="tag"
              color={color}
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
              style={!isActive && styles.inactiveLabel}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', paddingTop: 6, paddingBottom: spacing.xxs },
  pill: { ...corners.full, width: 60, height: 32, alignItems: 'center', justifyContent: 'center' },
  activePill: { backgroundColor: colors.primaryContainer },
  inactiveLabel: { fontFamily: fontFamilies.regular },
}));
