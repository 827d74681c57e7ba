import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { playHaptic } from '@/device/haptics';
import { createUseStyles } from '@/theme/createUseStyles';
import { useTheme } from '@/theme/theme';
import { corners, durationsMs, spacing } from '@/theme/tokens';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one screen-reader element. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const transitionDuration = durationsMs.selection;

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
      trailing={
        <Animated.View
          style={[
            styles.track,
            {
              backgroundColor: isOn ? colors.primary : colors.borderControl,
              transitionProperty: 'backgroundColor',
              transitionDuration,
            },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
                transitionProperty: 'transform',
                transitionDuration,
              },
            ]}
          />
        </Animated.View>
      }
    />
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  track: { ...corners.full, width: 51, padding: spacing.xxs },
  thumb: { ...corners.full, width: 27, height: 27, backgroundColor: colors.onPrimary },
}));
