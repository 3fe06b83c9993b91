import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { ColorName } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { getOptionLetter } from '../questions';

interface OptionLetterProps {
  index: number;
  /** Marks the option as selected. */
  fillColor?: ColorName;
}

export function OptionLetter({
  index,
  fillColor,
}: OptionLetterProps): ReactNode {
  const backgroundColor = useTheme().colors[fillColor ?? 'softFill'];
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <AppText
        isCentered
        variant="labelStrong"
        color={fillColor ? 'background' : 'text'}
      >
        {getOptionLetter(index)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 32,
    minHeight: 32,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
