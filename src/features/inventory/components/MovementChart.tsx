import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Stack';
import { useLayoutDirection } from '../../../i18n/useLayoutDirection';
import { useTheme } from '../../../theme/ThemeProvider';
import type { DailyMovement } from '../schemas';

const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
/** The share of a day's width that each of its two bars takes. */
const BAR_WIDTH_RATIO = 0.4;
const SERIES = [
  { kind: 'in', color: 'textMuted', opacity: 0.45 },
  { kind: 'out', color: 'work', opacity: 1 },
] as const;

/** The units that came in and went out on each of `days`, which are oldest first. */
export function MovementChart({ days }: { days: DailyMovement[] }): ReactNode {
  const { t } = useTranslation('inventory');
  const { colors } = useTheme();
  const maxQty = Math.max(...days.flatMap(day => [day.in, day.out]));
  if (maxQty === 0) {
    return (
      <AppText variant="caption" color="textMuted">
        {t('chart.empty', { dayCount: days.length })}
      </AppText>
    );
  }
  return (
    <Column accessible gap={8}>
      <Bars days={days} maxQty={maxQty} />
      <Row isWrapping style={styles.legend}>
        <AppText variant="metadata" color="textMuted" style={styles.period}>
          {t('chart.period', { dayCount: days.length })}
        </AppText>
        {SERIES.map(({ kind, color, opacity }) => (
          <Row key={kind} gap={5}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: colors[color], opacity },
              ]}
            />
            <AppText variant="metadata" color="textSecondary">
              {t(`chart.${kind}`, {
                qty: days.reduce((total, day) => total + day[kind], 0),
              })}
            </AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

function Bars({
  days,
  maxQty,
}: {
  days: DailyMovement[];
  maxQty: number;
}): ReactNode {
  const { colors } = useTheme();
  const isMirrored = useLayoutDirection() === 'rtl';
  const dayPercent = 100 / (days.length - 1 + SERIES.length * BAR_WIDTH_RATIO);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {days.flatMap((day, dayIndex) =>
          SERIES.map(({ kind, color, opacity }, seriesIndex) => {
            const qty = day[kind];
            const height =
              MIN_BAR_HEIGHT + (qty / maxQty) * (CHART_HEIGHT - MIN_BAR_HEIGHT);
            return (
              <Rect
                key={`${day.date}-${kind}`}
                x={`${(dayIndex + seriesIndex * BAR_WIDTH_RATIO) * dayPercent}%`}
                y={CHART_HEIGHT - height}
                width={`${BAR_WIDTH_RATIO * dayPercent}%`}
                height={height}
                rx={2.5}
                fill={qty === 0 ? colors.softFill : colors[color]}
                opacity={qty === 0 ? 1 : opacity}
              />
            );
          }),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: 12 },
  period: { flexGrow: 1 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
