import { i18n } from '../../i18n/i18n';
import type { SearchGroup } from '../featureDefinition';
import { getCourse } from './content/catalog';
import { findKeyTerm } from './content/keyTerms';
import { searchCourses, searchLessons } from './content/subjects';
import { openLesson } from './openLesson';

export async function findSearchResults(query: string): Promise<SearchGroup[]> {
  const keyTerm = findKeyTerm(query);
  return [
    {
      title: i18n.t('courses:title'),
      results: searchCourses(query).map(({ id, title, summary }) => ({
        id,
        title,
        subtitle: summary,
        openResult: navigation =>
          navigation.navigate('Course', { courseId: id }),
      })),
    },
    {
      title: i18n.t('courses:lessons'),
      results: searchLessons(query).map(({ id, title, courseId }) => ({
        id,
        title,
        subtitle:
          keyTerm?.lesson.id === id
            ? `${keyTerm.term}: ${keyTerm.definition}`
            : getCourse(courseId).title,
        openResult: navigation => openLesson(navigation, id),
      })),
    },
  ];
}
