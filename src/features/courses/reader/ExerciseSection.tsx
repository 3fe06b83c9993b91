import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import type { Colors } from '../../../theme/colors';
import { useStyles } from '../../../theme/useStyles';
import { LessonMarkdown } from './LessonMarkdown';
import { useTextStyles } from './textStyles';

interface ExerciseSectionProps {
  exerciseMd: string;
  answerMd: string;
}

export function ExerciseSection({
  exerciseMd,
  answerMd,
}: ExerciseSectionProps): ReactNode {
  const { t } = useTranslation('courses');
  const styles = useStyles(createStyles);
  const textStyles = useTextStyles();
  const [isAnswerShown, setIsAnswerShown] = useState(false);
  const toggleLabel = t(
    isAnswerShown ? 'lesson.hideAnswer' : 'lesson.showAnswer',
  );
  return (
    <Column gap={12}>
      <AppText role="heading" style={textStyles.heading}>
        {t('lesson.exercise')}
      </AppText>
      <LessonMarkdown source={exerciseMd} />
      <Card style={styles.card}>
        <Touchable
          aria-label={toggleLabel}
          aria-expanded={isAnswerShown}
          onPress={() => setIsAnswerShown(!isAnswerShown)}
          style={styles.toggle}
        >
          <Icon name="bulb-outline" size={20} color="learning" />
          <AppText
            variant="bodyStrong"
            color="learning"
            style={styles.toggleLabel}
          >
            {toggleLabel}
          </AppText>
          <Icon
            name={isAnswerShown ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="learning"
          />
        </Touchable>
        {isAnswerShown && (
          <View style={styles.answer}>
            <LessonMarkdown source={answerMd} />
          </View>
        )}
      </Card>
    </Column>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: { gap: 0, marginTop: 4, padding: 0, overflow: 'hidden' },
    toggle: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      padding: 14,
      backgroundColor: colors.learningTint,
    },
    toggleLabel: { flex: 1 },
    answer: { padding: 14 },
  });
}
