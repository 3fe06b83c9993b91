import type { ReactNode } from 'react';
import { ContinueCard } from '../../../components/ContinueCard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { listCourses } from '../content/catalog';
import { findCurrentCourse } from '../courseProgress';
import { openLesson } from '../openLesson';
import { useProgress } from '../useProgress';

/** Renders nothing while no course is in progress. */
export function ContinueCourseCard(): ReactNode {
  const navigation = useAppNavigation();
  const { progressByLessonId } = useProgress();
  const progress = findCurrentCourse(listCourses(), progressByLessonId);
  if (!progress?.currentLesson) {
    return null;
  }
  const { course, currentLesson, doneFraction } = progress;
  return (
    <ContinueCard
      sourceTitle={course.title}
      title={currentLesson.title}
      progress={doneFraction}
      onPress={() => openLesson(navigation, currentLesson.id)}
    />
  );
}
