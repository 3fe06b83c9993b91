import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useToast } from '../../../components/ToastProvider';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { useAppStore } from '../../../storage/StoresContext';
import { getCourse } from '../content/catalog';
import type { Lesson } from '../content/contentTypes';
import { findNextLesson, getCourseProgress } from '../courseProgress';
import { createProgressStore } from '../progressStore';
import { useProgress } from '../useProgress';

/** Marks `lesson` done, and then leads on from it. */
export function AdvanceButton({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation('courses');
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { showToast, hideToast } = useToast();
  const { progressByLessonId } = useProgress();
  const setLessonDone = useAppStore(
    createProgressStore,
    state => state.setLessonDone,
  );
  const course = getCourse(lesson.courseId);
  const nextLesson = findNextLesson(course, lesson, progressByLessonId);

  const markDoneAction = useAsyncAction(async () => {
    const { doneCount } = getCourseProgress(course, progressByLessonId);
    await setLessonDone(lesson.id, true);
    haptics.triggerLightImpact();
    if (doneCount + 1 === course.lessons.length) {
      openSummary();
    } else {
      showToast(t('lesson.markedDone', { number: lesson.number }), {
        onUndo: () => setLessonDone(lesson.id, false),
      });
    }
  });

  function openSummary(): void {
    // An earlier lesson's Undo would make the summary untrue.
    hideToast();
    navigation.navigate('CourseFinished', { courseId: course.id });
  }

  if (!progressByLessonId.get(lesson.id)?.done) {
    return (
      <Button
        isExpanded
        label={t('lesson.markDone')}
        onPress={markDoneAction.run}
      />
    );
  }
  return nextLesson ? (
    <Button
      isExpanded
      label={t('lesson.next')}
      onPress={() =>
        navigation.replace('CourseLesson', { lessonId: nextLesson.id })
      }
    />
  ) : (
    <Button isExpanded label={t('lesson.finish')} onPress={openSummary} />
  );
}
