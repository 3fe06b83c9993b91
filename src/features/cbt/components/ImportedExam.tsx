import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { SectionHeading } from '../../../components/SectionHeading';
import { Column } from '../../../components/Stack';
import { GUTTER } from '../../../theme/layout';
import { useDeleteTest } from '../hooks/useDeleteTest';
import { useAttempts } from '../hooks/useRecords';
import type { Test } from '../schemas';
import { AttemptRow } from './AttemptRow';
import { SessionNotice } from './SessionNotice';
import { TakeTestButton } from './TakeTestButton';
import { TestCoverCard } from './TestCoverCard';

/** What a candidate's phone shows in place of the editor. */
export function ImportedExam({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation('cbt');
  const { attempts, loadState } = useAttempts(test.id);
  const deleteTest = useDeleteTest(test);
  return (
    <Screen
      title={t('list.exam')}
      loadState={loadState}
      actions={[
        {
          icon: 'trash-outline',
          label: t('deleteTest.confirm'),
          onPress: deleteTest,
        },
      ]}
      footer={<TakeTestButton test={test} />}
    >
      <ScreenList
        data={attempts}
        keyExtractor={attempt => attempt.id}
        renderItem={({ item }) => <AttemptRow attempt={item} />}
        ListHeaderComponent={
          <>
            <Column gap={12} style={styles.header}>
              <SessionNotice testId={test.id} />
              <TestCoverCard
                settings={test}
                questionCount={test.questionIds.length}
                examInstructions={t('import.examInstructions')}
              />
            </Column>
            {attempts.length > 0 && (
              <SectionHeading isInList title={t('results.attempts')} />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER },
});
