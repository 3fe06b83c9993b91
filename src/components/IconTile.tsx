import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: 'small' | 'large';
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 'small',
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        styles[size],
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size === 'large' ? 26 : 20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 40, height: 40, borderRadius: RADIUS.group },
  large: { width: 60, height: 60, borderRadius: RADIUS.tile },
});
