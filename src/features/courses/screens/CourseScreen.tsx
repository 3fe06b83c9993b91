import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DirectionView } from '../../../components/DirectionView';
import { ProgressBar } from '../../../components/ProgressBar';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { Row } from '../../../components/Stack';
import type { RouteProps } from '../../../navigation/routes';
import { CourseSummaryCard } from '../components/CourseSummaryCard';
import { LessonRow } from '../components/LessonRow';
import { getCourse } from '../content/catalog';
import { getCourseProgress } from '../courseProgress';
import { describeLength, describeProgress } from '../labels';
import { openLesson } from '../openLesson';
import { useProgress } from '../useProgress';

export function CourseScreen({
  route,
  navigation,
}: RouteProps<'Course'>): ReactNode {
  const { t } = useTranslation('courses');
  const { progressByLessonId, loadState } = useProgress();
  const course = getCourse(route.params.courseId);
  const progress = getCourseProgress(course, progressByLessonId);
  const { currentLesson, doneFraction } = progress;
  const isStarted = progress.openedAt !== undefined;
  const progressColor = currentLesson ? 'learning' : 'success';
  return (
    <ScrollScreen
      key={course.id}
      title={t(`categories.${course.category}`)}
      loadState={loadState}
      footer={
        currentLesson ? (
          <Button
            isExpanded
            label={t(isStarted ? 'course.continue' : 'course.start', {
              number: currentLesson.number,
            })}
            onPress={() => openLesson(navigation, currentLesson.id)}
          />
        ) : (
          <Button
            isExpanded
            icon="ribbon-outline"
            label={t('course.showSummary')}
            onPress={() => navigation.navigate('CourseFinished', route.params)}
          />
        )
      }
    >
      <CourseSummaryCard course={course}>
        <DirectionView>
          <AppText color="textSecondary">{course.summary}</AppText>
        </DirectionView>
        <Row isWrapping gap={8} style={styles.facts}>
          <AppText variant="caption" color="textMuted">
            {describeLength(t, course)}
          </AppText>
          {isStarted && (
            <AppText variant="labelStrong" color={progressColor}>
              {describeProgress(t, progress)}
            </AppText>
          )}
        </Row>
        {isStarted && (
          <ProgressBar
            progress={doneFraction}
            label={course.title}
            color={progressColor}
          />
        )}
      </CourseSummaryCard>
      <SettingsGroup title={t('lessons')}>
        {course.lessons.map(lesson => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            isDone={progressByLessonId.get(lesson.id)?.done ?? false}
            isCurrent={lesson === currentLesson}
          />
        ))}
      </SettingsGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  facts: { justifyContent: 'space-between' },
});
