import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LabeledBar } from '../../../components/LabeledBar';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Column } from '../../../components/Stack';
import type { RouteProps } from '../../../navigation/routes';
import { GUTTER } from '../../../theme/layout';
import { AttemptRow } from '../components/AttemptRow';
import { ResultSummaryCard } from '../components/ResultSummaryCard';
import { useAttempts } from '../hooks/useRecords';
import { useResultActions } from '../hooks/useResultActions';
import { listMissedQuestions, type MissedQuestion } from '../results';
import type { Attempt } from '../schemas';

export function ResultsScreen({ route }: RouteProps<'CbtResults'>): ReactNode {
  const { t } = useTranslation(['cbt', 'common']);
  const { testId } = route.params;
  const { attempts, loadState } = useAttempts(testId);
  const { importFile, exportCsv, deleteResult } = useResultActions(testId);
  const [view, setView] = useState<'attempts' | 'missed'>('attempts');
  const rows = useMemo<(Attempt | MissedQuestion)[]>(
    () => (view === 'attempts' ? attempts : listMissedQuestions(attempts)),
    [attempts, view],
  );
  const hasAttempts = attempts.length > 0;
  const importButton = { label: t('results.import'), onPress: importFile };

  function renderRow({
    item,
  }: {
    item: Attempt | MissedQuestion;
  }): ReactElement {
    return 'missCount' in item ? (
      <View style={styles.missedQuestion}>
        <LabeledBar
          color="danger"
          label={item.question.prompt}
          progress={item.missCount / item.attemptCount}
          valueText={t('score.fraction', {
            part: item.missCount,
            total: item.attemptCount,
          })}
        />
      </View>
    ) : (
      <AttemptRow
        attempt={item}
        swipeActions={[
          {
            label: t('common:delete'),
            icon: 'trash-outline',
            color: 'danger',
            onPress: () => deleteResult(item),
          },
        ]}
      />
    );
  }

  return (
    <Screen
      title={t('results.title')}
      loadState={loadState}
      footer={
        hasAttempts && (
          <>
            <Button isExpanded variant="secondary" {...importButton} />
            <Button
              isExpanded
              label={t('results.exportCsv')}
              onPress={exportCsv}
            />
          </>
        )
      }
    >
      {hasAttempts ? (
        <ScreenList
          data={rows}
          renderItem={renderRow}
          ListHeaderComponent={
            <Column gap={12} style={styles.header}>
              <ResultSummaryCard attempts={attempts} />
              <SegmentedControl<typeof view>
                label={t('results.title')}
                segments={[
                  { value: 'attempts', label: t('results.attempts') },
                  { value: 'missed', label: t('results.mostMissed') },
                ]}
                selectedValue={view}
                onChange={setView}
              />
            </Column>
          }
          ListEmptyComponent={
            <EmptyState
              icon="checkmark-done-outline"
              title={t('results.noneMissed')}
            />
          }
        />
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title={t('results.emptyTitle')}
          description={t('results.emptyDescription')}
          action={importButton}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  missedQuestion: { paddingVertical: 12, paddingHorizontal: 18 },
});
