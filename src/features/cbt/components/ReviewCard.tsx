import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Column, Row } from '../../../components/Stack';
import { TONES } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { getOptionLetter } from '../questions';
import type { Question } from '../schemas';

const OUTCOME_TONES = {
  correct: 'success',
  wrong: 'danger',
  unanswered: 'neutral',
} as const;
const OPTION_MARKS = {
  correctOption: { icon: 'checkmark-circle', ...TONES.success },
  chosenOption: { icon: 'close-circle', ...TONES.danger },
} as const;

interface ReviewCardProps {
  question: Question;
  /** One-based. */
  number: number;
  /** The chosen option, or null when none was. Omit it outside an attempt. */
  answer?: number | null;
}

/** A question with its correct option and explanation. */
export function ReviewCard({
  question,
  number,
  answer,
}: ReviewCardProps): ReactNode {
  const { t } = useTranslation('cbt');
  const answeredOutcome =
    answer === question.correctIndex ? 'correct' : 'wrong';
  const outcome = answer === null ? 'unanswered' : answeredOutcome;

  function getMarkName(index: number): ReviewOptionProps['markName'] {
    if (index === question.correctIndex) {
      return 'correctOption';
    }
    return index === answer ? 'chosenOption' : undefined;
  }

  return (
    <Card>
      <Row style={styles.heading}>
        <AppText variant="metadata" color="textMuted">
          {t('question.title', { number })}
        </AppText>
        {answer !== undefined && (
          <Badge tone={OUTCOME_TONES[outcome]} label={t(`review.${outcome}`)} />
        )}
      </Row>
      <AppText variant="bodyStrong">{question.prompt}</AppText>
      <Column gap={2}>
        {question.options.map((text, index) => (
          <ReviewOption
            key={index}
            letter={getOptionLetter(index)}
            text={text}
            markName={getMarkName(index)}
          />
        ))}
      </Column>
      {question.explanation.trim() !== '' && (
        <Notice icon="bulb-outline" message={question.explanation} />
      )}
    </Card>
  );
}

interface ReviewOptionProps {
  letter: string;
  text: string;
  markName?: keyof typeof OPTION_MARKS;
}

function ReviewOption({
  letter,
  text,
  markName,
}: ReviewOptionProps): ReactNode {
  const { t } = useTranslation('cbt');
  const { colors } = useTheme();
  const mark = markName && OPTION_MARKS[markName];
  const color = mark?.foreground ?? 'textSecondary';
  return (
    <Row
      accessible
      role="group"
      aria-label={markName ? t(`review.${markName}`, { text }) : text}
      gap={10}
      style={[
        styles.option,
        mark && { backgroundColor: colors[mark.background] },
      ]}
    >
      <AppText variant="labelStrong" color={color}>
        {letter}
      </AppText>
      <AppText variant="supporting" color={color} style={styles.optionText}>
        {text}
      </AppText>
      {mark && <Icon name={mark.icon} size={18} color={color} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  option: {
    paddingVertical: 7,
    paddingHorizontal: 10,
    borderRadius: RADIUS.input,
  },
  optionText: { flex: 1 },
});
