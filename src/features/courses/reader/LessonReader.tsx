import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { FontSizeSheet } from '../../../settings/FontSizeSheet';
import { useAppStore } from '../../../storage/StoresContext';
import { useBestQuizScore, useStartQuiz } from '../../cbt';
import { LinkCard } from '../components/LinkCard';
import { getCourse, getLessonContent } from '../content/catalog';
import type { Lesson } from '../content/contentTypes';
import { getCourseProgress } from '../courseProgress';
import { createProgressStore } from '../progressStore';
import { useProgress } from '../useProgress';
import { AdvanceButton } from './AdvanceButton';
import { LessonText } from './LessonText';

export function LessonReader({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const navigation = useAppNavigation();
  const [isFontSizeSheetOpen, setIsFontSizeSheetOpen] = useState(false);
  const { progressByLessonId, loadState } = useProgress();
  const setDoneAction = useAsyncAction(
    useAppStore(createProgressStore, state => state.setLessonDone),
  );
  const startQuiz = useStartQuiz();
  const bestScore = useBestQuizScore(lesson.quizTestId);
  useRecordOpening(lesson.id);

  const course = getCourse(lesson.courseId);
  const { questions } = getLessonContent(lesson);
  const quiz = { id: lesson.quizTestId, title: lesson.title, questions };
  const isDone = progressByLessonId.get(lesson.id)?.done ?? false;
  return (
    <ScrollScreen
      title={t('lesson.position', {
        number: lesson.number,
        total: course.lessons.length,
      })}
      loadState={loadState}
      actions={[
        {
          icon: 'list-outline',
          label: t('lesson.allLessons'),
          onPress: () => navigation.popTo('Course', { courseId: course.id }),
        },
        {
          icon: 'text-outline',
          label: t('common:fontSize.title'),
          onPress: () => setIsFontSizeSheetOpen(true),
        },
      ]}
      footer={
        <>
          <Button
            isExpanded
            variant="secondary"
            label={t('quiz.take')}
            onPress={() => startQuiz(quiz)}
          />
          <AdvanceButton lesson={lesson} />
        </>
      }
    >
      <ProgressBar
        progress={getCourseProgress(course, progressByLessonId).doneFraction}
        label={course.title}
      />
      <LessonText lesson={lesson} isDone={isDone} />
      <LinkCard
        icon="help-circle-outline"
        caption={t('quiz.caption', { count: questions.length })}
        title={
          bestScore === null
            ? t('quiz.invitation')
            : t('quiz.bestScore', { score: bestScore })
        }
        onPress={() => startQuiz(quiz)}
      />
      {isDone && (
        <Button
          size="small"
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('lesson.markNotDone')}
          onPress={() => setDoneAction.run(lesson.id, false)}
        />
      )}
      {isFontSizeSheetOpen && (
        <FontSizeSheet onClose={() => setIsFontSizeSheetOpen(false)} />
      )}
    </ScrollScreen>
  );
}

function useRecordOpening(lessonId: string): void {
  const recordOpening = useAppStore(
    createProgressStore,
    state => state.recordOpening,
  );
  useEffect(() => {
    // A failed write only leaves Continue where it was, so it must not interrupt reading.
    recordOpening(lessonId).catch(() => undefined);
  }, [recordOpening, lessonId]);
}
