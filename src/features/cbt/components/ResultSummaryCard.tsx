import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { StatisticRow } from '../../../components/StatisticRow';
import { formatNumber } from '../../../i18n/formatters';
import { RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { formatScore } from '../formatters';
import { getScoreHistogram, summarizeScores } from '../results';
import type { Attempt } from '../schemas';

const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 4;
const BAR_GAP_PERCENT = 1.5;
const AXIS_SCORES = [0, 50, 100];

export function ResultSummaryCard({
  attempts,
}: {
  attempts: Attempt[];
}): ReactNode {
  const { t } = useTranslation('cbt');
  const { average, lowest, highest } = summarizeScores(attempts);
  return (
    <Card>
      <Column accessible>
        <AppText variant="caption" color="textMuted">
          {t('results.average')}
        </AppText>
        <AppText variant="metric">{formatScore(average)}</AppText>
      </Column>
      <ScoreHistogram binCounts={getScoreHistogram(attempts)} />
      <StatisticRow
        statistics={[
          {
            label: t('results.attempts'),
            value: formatNumber(attempts.length),
          },
          { label: t('results.lowest'), value: formatScore(lowest) },
          { label: t('results.highest'), value: formatScore(highest) },
        ]}
      />
    </Card>
  );
}

/** Hidden from screen readers, which get the same scores from the list of attempts. */
function ScoreHistogram({ binCounts }: { binCounts: number[] }): ReactNode {
  const { colors } = useTheme();
  const maxCount = Math.max(...binCounts);
  const stepPercent = (100 + BAR_GAP_PERCENT) / binCounts.length;
  return (
    // An SVG is not mirrored in a right-to-left layout, so neither is its axis.
    <Column aria-hidden gap={4} style={{ direction: 'ltr' }}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {binCounts.map((count, index) => {
          const height = Math.max(
            MIN_BAR_HEIGHT,
            (count / maxCount) * CHART_HEIGHT,
          );
          return (
            <Rect
              key={index}
              x={`${index * stepPercent}%`}
              y={CHART_HEIGHT - height}
              width={`${stepPercent - BAR_GAP_PERCENT}%`}
              height={height}
              rx={RADIUS.badge}
              fill={count === 0 ? colors.softFill : colors.learning}
            />
          );
        })}
      </Svg>
      <Row style={styles.axis}>
        {AXIS_SCORES.map(score => (
          <AppText key={score} variant="metadata" color="textMuted">
            {formatNumber(score)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ axis: { justifyContent: 'space-between' } });
