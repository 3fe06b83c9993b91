import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { formatNumber } from '../../../i18n/formatters';
import { TONES, type Tone } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';

export function NumberTile({
  number,
  tone,
}: {
  number: number;
  tone: Tone;
}): ReactNode {
  const backgroundColor = useTheme().colors[TONES[tone].background];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <AppText isCentered variant="labelStrong" color={TONES[tone].foreground}>
        {formatNumber(number)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 40,
    minHeight: 40,
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS.group,
  },
});
