import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import type { RouteProps } from '../../../navigation/routes';
import { findLesson } from '../content/catalog';
import { LessonReader } from '../reader/LessonReader';

export function LessonScreen({
  route,
  navigation,
}: RouteProps<'CourseLesson'>): ReactNode {
  const { t } = useTranslation('courses');
  const lesson = findLesson(route.params.lessonId);
  if (lesson) {
    return <LessonReader key={lesson.id} lesson={lesson} />;
  }
  // A stored chat card can refer to a lesson of another release.
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="school-outline"
        title={t('lesson.missing')}
        action={{
          label: t('allCourses'),
          onPress: () => navigation.popTo('Courses'),
        }}
      />
    </Screen>
  );
}
