import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressRing } from '../../../components/ProgressRing';
import { Column } from '../../../components/Stack';
import { StatisticRow } from '../../../components/StatisticRow';
import { formatNumber } from '../../../i18n/formatters';
import { formatDuration, formatScore } from '../formatters';
import type { Attempt } from '../schemas';
import {
  countCorrectAnswers,
  countUnanswered,
  getDurationSeconds,
} from '../scoring';

/** The ring has a fixed size, so its text follows the system size only this far. */
const SCORE_MAX_FONT_SCALE = 1.15;

export function ScoreCard({ attempt }: { attempt: Attempt }): ReactNode {
  const { t } = useTranslation('cbt');
  const { score, total, candidateName } = attempt;
  return (
    <Card style={styles.card}>
      <Column gap={12} style={styles.score}>
        <ProgressRing
          size={148}
          thickness={11}
          progress={score / 100}
          label={t('score.title')}
        >
          <AppText
            variant="metric"
            maxFontSizeMultiplier={SCORE_MAX_FONT_SCALE}
          >
            {formatScore(score)}
          </AppText>
        </ProgressRing>
        {candidateName !== '' && (
          <AppText isCentered variant="title">
            {candidateName}
          </AppText>
        )}
      </Column>
      <StatisticRow
        statistics={[
          {
            label: t('score.correct'),
            value: t('score.fraction', {
              part: countCorrectAnswers(attempt),
              total,
            }),
          },
          {
            label: t('grid.unanswered'),
            value: formatNumber(countUnanswered(attempt)),
          },
          {
            label: t('score.timeTaken'),
            value: formatDuration(getDurationSeconds(attempt)),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, paddingVertical: 20 },
  score: { alignItems: 'center' },
});
