import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="badge" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: RADIUS.badge,
  },
});
