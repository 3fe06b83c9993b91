import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Stack';
import { useLayoutDirection } from '../../../i18n/useLayoutDirection';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import type { DailyMovement } from '../schemas';

const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
/** The share of a day's width that its bar takes. */
const BAR_WIDTH_RATIO = 0.76;
const SERIES_COLORS = { out: 'work', in: 'border' } as const;
const LEGEND_ORDER = ['out', 'in'] as const;

/** The units that came in, stacked on those that went out, for each of `days`, which are oldest first. */
export function MovementChart({ days }: { days: DailyMovement[] }): ReactNode {
  const { t } = useTranslation('inventory');
  const { colors } = useTheme();
  const maxQty = Math.max(...days.map(day => day.in + day.out));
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
        {LEGEND_ORDER.map(kind => (
          <Row key={kind} gap={5}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: colors[SERIES_COLORS[kind]] },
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
  const dayPercent = 100 / (days.length - 1 + BAR_WIDTH_RATIO);

  function renderBar(
    dayIndex: number,
    qty: number,
    color: ColorName,
  ): ReactNode {
    const height =
      MIN_BAR_HEIGHT + (qty / maxQty) * (CHART_HEIGHT - MIN_BAR_HEIGHT);
    return (
      <Rect
        x={`${dayIndex * dayPercent}%`}
        y={CHART_HEIGHT - height}
        width={`${BAR_WIDTH_RATIO * dayPercent}%`}
        height={height}
        rx={3}
        fill={colors[color]}
      />
    );
  }

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {days.map((day, dayIndex) => (
          <G key={day.date}>
            {renderBar(dayIndex, day.in + day.out, SERIES_COLORS.in)}
            {day.out > 0 && renderBar(dayIndex, day.out, SERIES_COLORS.out)}
          </G>
        ))}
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
