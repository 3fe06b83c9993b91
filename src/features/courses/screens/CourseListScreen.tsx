import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SectionHeading } from '../../../components/SectionHeading';
import { Column } from '../../../components/Stack';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import type { RouteProps } from '../../../navigation/routes';
import { GUTTER } from '../../../theme/layout';
import { ContinueCourseCard } from '../components/ContinueCourseCard';
import { CourseCard } from '../components/CourseCard';
import { listCourses } from '../content/catalog';
import { CATEGORIES } from '../content/contentTypes';
import { getCourseProgress } from '../courseProgress';
import { useProgress } from '../useProgress';

const CARD_GAP = 12;
/** Fits the longest word of a cover at the default system text size. */
const MIN_CARD_WIDTH = 138;

export function CourseListScreen({
  navigation,
}: RouteProps<'Courses'>): ReactNode {
  const { t, i18n } = useTranslation('courses');
  const { progressByLessonId, loadState } = useProgress();
  const cardWidth = useCardWidth();
  return (
    <ScrollScreen title={t('title')} loadState={loadState}>
      {!i18n.language.startsWith('en') && (
        <Notice icon="language-outline" message={t('englishOnly')} />
      )}
      <ContinueCourseCard />
      {CATEGORIES.map(category => (
        <Column key={category} gap={8}>
          <SectionHeading title={t(`categories.${category}`)} />
          <View style={styles.grid}>
            {listCourses()
              .filter(course => course.category === category)
              .map(course => (
                <CourseCard
                  key={course.id}
                  progress={getCourseProgress(course, progressByLessonId)}
                  width={cardWidth}
                  onPress={() =>
                    navigation.navigate('Course', { courseId: course.id })
                  }
                />
              ))}
          </View>
        </Column>
      ))}
    </ScrollScreen>
  );
}

function useCardWidth(): number {
  const { contentWidth } = useScreenLayout();
  const { fontScale } = useWindowDimensions();
  const rowWidth = contentWidth - 2 * GUTTER + CARD_GAP;
  const columnCount = Math.floor(
    rowWidth / (MIN_CARD_WIDTH * fontScale + CARD_GAP),
  );
  return Math.floor(rowWidth / Math.max(1, columnCount) - CARD_GAP);
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
