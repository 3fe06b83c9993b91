import type { AppNavigation } from '../../navigation/routes';

export function openLesson(navigation: AppNavigation, lessonId: string): void {
  navigation.navigate('CourseLesson', { lessonId });
}
