import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ProgressRing } from '../../../components/ProgressRing';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { Column } from '../../../components/Stack';
import { StatisticRow } from '../../../components/StatisticRow';
import { formatNumber } from '../../../i18n/formatters';
import type { RouteProps } from '../../../navigation/routes';
import { CourseSummaryCard } from '../components/CourseSummaryCard';
import { LinkCard } from '../components/LinkCard';
import {
  getCourse,
  getLessonOutline,
  listCourses,
  sumReadingMinutes,
} from '../content/catalog';
import { findSuggestedCourse } from '../courseProgress';
import { useProgress } from '../useProgress';

export function CourseFinishedScreen({
  route,
  navigation,
}: RouteProps<'CourseFinished'>): ReactNode {
  const { t } = useTranslation('courses');
  const { progressByLessonId } = useProgress();
  const course = getCourse(route.params.courseId);
  const suggestedCourse = findSuggestedCourse(
    listCourses(),
    course,
    progressByLessonId,
  );
  const keyTerms = course.lessons.flatMap(
    lesson => getLessonOutline(lesson).keyTerms,
  );
  return (
    <ScrollScreen
      title={null}
      footer={
        <Button
          isExpanded
          label={t('allCourses')}
          onPress={() => navigation.popTo('Courses')}
        />
      }
    >
      <Column gap={8} style={styles.congratulation}>
        <ProgressRing
          size={88}
          thickness={6}
          progress={1}
          color="success"
          label={course.title}
        >
          <Icon name="ribbon-outline" size={40} color="success" />
        </ProgressRing>
        <AppText isCentered role="heading" variant="readingTitle">
          {t('finished.title')}
        </AppText>
        <AppText isCentered color="textSecondary">
          {t('finished.message')}
        </AppText>
      </Column>
      <CourseSummaryCard course={course}>
        <StatisticRow
          statistics={[
            { label: t('lessons'), value: formatNumber(course.lessons.length) },
            {
              label: t('finished.minutes'),
              value: formatNumber(sumReadingMinutes(course)),
            },
            {
              label: t('lesson.keyTerms'),
              value: formatNumber(keyTerms.length),
            },
          ]}
        />
      </CourseSummaryCard>
      {suggestedCourse && (
        <LinkCard
          icon={suggestedCourse.icon}
          caption={t('finished.suggestion')}
          title={suggestedCourse.title}
          onPress={() =>
            navigation.popTo('Course', { courseId: suggestedCourse.id })
          }
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  congratulation: {
    alignItems: 'center',
    paddingBottom: 8,
    paddingHorizontal: 12,
  },
});
