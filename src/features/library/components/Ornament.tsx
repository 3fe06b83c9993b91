import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Stack';
import type { Colors } from '../../../theme/colors';
import { useStyles } from '../../../theme/useStyles';

/** A short rule with a diamond, which opens and closes a chapter. */
export function Ornament(): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Row gap={10} style={styles.container}>
      <View style={styles.rule} />
      <View style={styles.diamond} />
      <View style={styles.rule} />
    </Row>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    container: { alignSelf: 'center', paddingVertical: 12, opacity: 0.45 },
    rule: { width: 40, height: 1, backgroundColor: colors.textMuted },
    diamond: {
      width: 6,
      height: 6,
      backgroundColor: colors.textMuted,
      transform: [{ rotate: '45deg' }],
    },
  });
}
