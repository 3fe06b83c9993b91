import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayoutDirection } from '../i18n/useLayoutDirection';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = IoniconsIconName;

const DIRECTIONAL_ICON_PATTERN = /^(arrow|chevron)-(back|forward)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. Back and forward icons are mirrored in a right-to-left layout. */
export function Icon({
  name,
  size = 22,
  color = 'text',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const isMirrored =
    useLayoutDirection() === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
