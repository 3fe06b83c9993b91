import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { SectionHeading } from '../../../components/SectionHeading';
import { Column, Row } from '../../../components/Stack';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useServices } from '../../../services/ServicesContext';
import type { Colors } from '../../../theme/colors';
import { GUTTER } from '../../../theme/layout';
import { useStyles } from '../../../theme/useStyles';
import type { Session } from '../schemas';
import { OptionLetter } from './OptionLetter';

interface QuestionPageProps {
  session: Session;
  onAnswer(questionIndex: number, optionIndex: number): void;
}

/** The current question of `session`. */
export function QuestionPage({
  session,
  onAnswer,
}: QuestionPageProps): ReactNode {
  const { t } = useTranslation('cbt');
  const { haptics } = useServices();
  const styles = useStyles(createStyles);
  const { contentPadding } = useScreenLayout(GUTTER);
  const { pages, pageIndex, questions, answers } = session;
  const page = pages[pageIndex];
  const question = page && questions[page.questionIndex];
  if (!page || !question) {
    throw new RangeError(`Session has no question at pageIndex ${pageIndex}`);
  }
  const position = t('session.position', {
    number: pageIndex + 1,
    total: pages.length,
  });

  return (
    <ScrollView contentContainerStyle={[styles.content, contentPadding]}>
      <ProgressBar progress={(pageIndex + 1) / pages.length} label={position} />
      <Column gap={8}>
        <Row gap={8}>
          <SectionHeading title={position} />
          {page.isFlagged && <Badge tone="web" label={t('grid.flagged')} />}
        </Row>
        <AppText aria-live="polite" variant="bodyStrong" style={styles.prompt}>
          {question.prompt}
        </AppText>
      </Column>
      <Column role="radiogroup" aria-label={t('question.options')} gap={8}>
        {page.optionIndexes.map((optionIndex, displayIndex) => {
          const isSelected = answers[page.questionIndex] === optionIndex;
          return (
            <Card
              key={optionIndex}
              role="radio"
              aria-label={question.options[optionIndex]}
              aria-checked={isSelected}
              style={[styles.option, isSelected && styles.selectedOption]}
              onPress={() => {
                haptics.triggerLightImpact();
                onAnswer(page.questionIndex, optionIndex);
              }}
            >
              <OptionLetter
                index={displayIndex}
                fillColor={isSelected ? 'learning' : undefined}
              />
              <AppText style={styles.optionText}>
                {question.options[optionIndex]}
              </AppText>
            </Card>
          );
        })}
      </Column>
    </ScrollView>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    content: { gap: GUTTER },
    prompt: { fontSize: 20, lineHeight: 28 },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      borderWidth: 1,
    },
    selectedOption: {
      borderColor: colors.learning,
      backgroundColor: colors.learningTint,
    },
    optionText: { flex: 1 },
  });
}
