import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { DirectionView } from '../../../components/DirectionView';
import { Column, Row } from '../../../components/Stack';
import {
  getCourse,
  getLessonContent,
  getLessonOutline,
} from '../content/catalog';
import type { Lesson } from '../content/contentTypes';
import { ExerciseSection } from './ExerciseSection';
import { KeyTermList } from './KeyTermList';
import { LessonMarkdown } from './LessonMarkdown';
import { useTextStyles } from './textStyles';

interface LessonTextProps {
  lesson: Lesson;
  isDone: boolean;
}

export function LessonText({ lesson, isDone }: LessonTextProps): ReactNode {
  const { t } = useTranslation('courses');
  const textStyles = useTextStyles();
  const { bodyMd, exerciseMd, answerMd } = getLessonContent(lesson);
  const readingTime = t('minutes', { minutes: lesson.readingMinutes });
  return (
    <Column gap={28} style={styles.text}>
      <Column gap={6}>
        <Row gap={8}>
          <AppText variant="caption" color="textMuted" style={styles.caption}>
            {t('lesson.caption', {
              courseTitle: getCourse(lesson.courseId).title,
              readingTime,
            })}
          </AppText>
          {isDone && <Badge tone="success" label={t('lesson.done')} />}
        </Row>
        <DirectionView style={styles.title}>
          <AppText role="heading" style={textStyles.title}>
            {lesson.title}
          </AppText>
        </DirectionView>
        <LessonMarkdown source={bodyMd} />
      </Column>
      <ExerciseSection exerciseMd={exerciseMd} answerMd={answerMd} />
      <KeyTermList keyTerms={getLessonOutline(lesson).keyTerms} />
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { paddingTop: 4 },
  caption: { flex: 1 },
  title: { marginBottom: 8 },
});
