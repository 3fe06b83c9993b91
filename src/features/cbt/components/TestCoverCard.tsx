import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { describeTest } from '../formatters';
import type { TestSettings } from '../schemas';

interface TestCoverCardProps {
  settings: TestSettings;
  questionCount: number;
  /** Shown only in exam mode. */
  examInstructions: string;
}

/** Introduces a test without showing its questions. */
export function TestCoverCard({
  settings,
  questionCount,
  examInstructions,
}: TestCoverCardProps): ReactNode {
  const { title, timeLimitMin, isExamMode } = settings;
  return (
    <Card style={styles.card}>
      <IconTile
        icon={isExamMode ? 'lock-closed-outline' : 'timer-outline'}
        tone="learning"
        size="large"
      />
      <AppText isCentered variant="heading">
        {title}
      </AppText>
      <AppText isCentered variant="label" color="textSecondary">
        {describeTest(questionCount, timeLimitMin)}
      </AppText>
      {isExamMode && (
        <AppText isCentered variant="supporting" color="textMuted">
          {examInstructions}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: 24 },
});
