import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Stack';
import type { Course } from '../content/contentTypes';
import { CourseCover } from './CourseCover';

interface CourseSummaryCardProps {
  course: Course;
  /** Shown under the cover. */
  children: ReactNode;
}

export function CourseSummaryCard({
  course,
  children,
}: CourseSummaryCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <CourseCover course={course} size="large" />
      <Column gap={12} style={styles.details}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  details: { paddingVertical: 16, paddingHorizontal: 18 },
});
