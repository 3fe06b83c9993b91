import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { formatNumber } from '../../../i18n/formatters';
import type { Colors } from '../../../theme/colors';
import { useStyles } from '../../../theme/useStyles';

/** The number of a surah or juz on an eight-pointed star. */
export function NumberStar({ value }: { value: number }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.square} />
      <View style={[styles.square, styles.rotated]} />
      <AppText variant="badge" color="learning" maxFontSizeMultiplier={1.3}>
        {formatNumber(value)}
      </AppText>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    container: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
    },
    square: {
      position: 'absolute',
      inset: 5,
      borderRadius: 4,
      backgroundColor: colors.learningTint,
    },
    rotated: { transform: [{ rotate: '45deg' }] },
  });
}
