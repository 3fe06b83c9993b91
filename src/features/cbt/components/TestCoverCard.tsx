import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { describeTest } from '../formatters';
import type { TestSettings } from '../schemas';

interface TestCoverCardProps {
  settings: TestSettings;
  questionCount: number;
}

/** Introduces a test that came from another phone. */
export function TestCoverCard({
  settings,
  questionCount,
}: TestCoverCardProps): ReactNode {
  const { t } = useTranslation('cbt');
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
          {t('lockedExam')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: 24 },
});
