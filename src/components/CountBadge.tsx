import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../i18n/formatters';
import type { Colors } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count. Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles(createStyles);
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="badge" color="onPrimary" isCentered>
        {formatNumber(Math.min(count, MAX_DISPLAYED_COUNT))}
        {count > MAX_DISPLAYED_COUNT && '+'}
      </AppText>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    badge: {
      minWidth: 21,
      paddingVertical: 3,
      paddingHorizontal: 6,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.community,
    },
  });
}
