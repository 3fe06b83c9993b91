import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import type { RouteProps } from '../../../navigation/routes';
import { combineLoadStates } from '../../../storage/combineLoadStates';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import { TestRow } from '../components/TestRow';
import { TestSettingsSheet } from '../components/TestSettingsSheet';
import { createExamLockStore } from '../examLockStore';
import { DEFAULT_TEST_SETTINGS, type TestSettings } from '../schemas';
import { createSessionStore } from '../sessionStore';
import { createTestStore } from '../testStore';

export function TestListScreen({
  navigation,
}: RouteProps<'CbtTests'>): ReactNode {
  const { t } = useTranslation(['cbt', 'common']);
  const loadState = combineLoadStates(
    useLoadState(createTestStore),
    useLoadState(createSessionStore),
    useLoadState(createExamLockStore),
  );
  const { tests, createTest } = useAppStore(createTestStore, state => state);
  const [isCreating, setIsCreating] = useState(false);

  async function handleCreate(settings: TestSettings): Promise<void> {
    const test = await createTest(settings);
    navigation.navigate('CbtTest', { testId: test.id });
  }

  const createButton = {
    icon: 'add',
    label: t('list.newTest'),
    onPress: () => setIsCreating(true),
  } as const;
  const importButton = {
    label: t('common:import'),
    onPress: () => navigation.navigate('CbtImport', {}),
  };

  return (
    <Screen
      title={t('title')}
      loadState={loadState}
      footer={
        tests.length > 0 && (
          <>
            <Button variant="secondary" {...importButton} />
            <Button isExpanded {...createButton} />
          </>
        )
      }
    >
      <ScreenList
        data={tests}
        keyExtractor={test => test.id}
        renderItem={({ item }) => <TestRow key={item.id} test={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="timer-outline"
            title={t('list.emptyTitle')}
            description={t('list.emptyDescription')}
            action={createButton}
            secondaryAction={importButton}
          />
        }
      />
      {isCreating && (
        <TestSettingsSheet
          title={t('list.newTest')}
          submitLabel={t('settings.create')}
          settings={DEFAULT_TEST_SETTINGS}
          onSubmit={handleCreate}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
