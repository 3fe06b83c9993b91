import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Colors } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useStyles } from '../theme/useStyles';
import { PulsingView } from './PulsingView';

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%', '66%', '42%'] as const;

/** Placeholders in the shape of `ListRow`. */
export function SkeletonRows(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <PulsingView accessible role="progressbar" aria-label={t('loading')}>
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={[styles.bar, { width }]} />
          <View style={[styles.bar, styles.subtitle]} />
        </View>
      ))}
    </PulsingView>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: { gap: 10, paddingVertical: 16, paddingHorizontal: 18 },
    bar: {
      height: 14,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border,
    },
    subtitle: { width: '30%', height: 10 },
  });
}
