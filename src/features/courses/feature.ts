import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';
import { ContinueCourseCard } from './components/ContinueCourseCard';
import { lessonProgressCollection } from './schemas';

export const coursesFeature: FeatureDefinition = {
  screens: {
    Courses: () => require('./screens/CourseListScreen').CourseListScreen,
    Course: () => require('./screens/CourseScreen').CourseScreen,
    CourseLesson: () => require('./screens/LessonScreen').LessonScreen,
    CourseFinished: () =>
      require('./screens/CourseFinishedScreen').CourseFinishedScreen,
  },
  collections: [lessonProgressCollection],
  tile: {
    icon: 'school-outline',
    tone: 'learning',
    getLabel: () => i18n.t('courses:title'),
    openTool: navigation => navigation.navigate('Courses'),
  },
  HomeCard: ContinueCourseCard,
  findSearchResults: query => require('./search').findSearchResults(query),
};
