import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProgressRing } from '../../../components/ProgressRing';
import { Row } from '../../../components/Stack';
import type { CourseProgress } from '../courseProgress';
import { describeLength, describeProgress } from '../labels';
import { CourseCover } from './CourseCover';

const MIN_MEDIUM_COVER_WIDTH = 165;

interface CourseCardProps {
  progress: CourseProgress;
  width: number;
  onPress(): void;
}

export function CourseCard({
  progress,
  width,
  onPress,
}: CourseCardProps): ReactNode {
  const { t } = useTranslation('courses');
  const { fontScale } = useWindowDimensions();
  const { course, openedAt, currentLesson, doneFraction } = progress;
  const status = openedAt
    ? describeProgress(t, progress)
    : describeLength(t, course);
  return (
    <Card
      aria-label={`${course.title}, ${status}`}
      onPress={onPress}
      style={[styles.card, { width }]}
    >
      <CourseCover
        course={course}
        size={width < MIN_MEDIUM_COVER_WIDTH * fontScale ? 'small' : 'medium'}
      />
      <Row gap={8} style={styles.statusRow}>
        {!currentLesson && (
          <Icon name="checkmark-circle" size={20} color="success" />
        )}
        {currentLesson && openedAt !== undefined && (
          <ProgressRing
            size={18}
            thickness={3}
            progress={doneFraction}
            label={course.title}
          />
        )}
        <AppText variant="metadata" color="textSecondary" style={styles.status}>
          {status}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  statusRow: { minHeight: 40, paddingVertical: 6, paddingHorizontal: 12 },
  status: { flex: 1 },
});
