import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Colors } from '../../theme/colors';
import { FLOATING_CONTROL_SIZE, RADIUS } from '../../theme/layout';
import { getFloatingSurface } from '../../theme/shadows';
import { useStyles } from '../../theme/useStyles';

/** A button drawn as the chat's composer. */
export function ChatShortcut({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation('home');
  const styles = useStyles(createStyles);
  return (
    <Touchable onPress={onPress} style={styles.pill}>
      <AppText color="textMuted" style={styles.label}>
        {t('chatShortcut')}
      </AppText>
      <View style={styles.circle}>
        <Icon name="arrow-up" color="onPrimary" />
      </View>
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    pill: {
      ...getFloatingSurface(colors),
      flex: 1,
      minHeight: FLOATING_CONTROL_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: 18,
      paddingEnd: 7,
      borderRadius: RADIUS.pill,
    },
    label: { flex: 1 },
    circle: {
      width: 38,
      height: 38,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primary,
    },
  });
}
