import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStore } from '../../../storage/StoresContext';
import { createId } from '../../../utils/createId';
import { describeSettings, describeResults } from '../formatters';
import { useAttempts, useQuestionsWhileFocused } from '../hooks/useRecords';
import { assertQuestionCount } from '../questions';
import type { Test } from '../schemas';
import { createTestStore } from '../testStore';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { QuestionCards } from './QuestionCards';
import { SessionNotice } from './SessionNotice';
import { TakeTestButton } from './TakeTestButton';
import { TestMenuSheet } from './TestMenuSheet';
import { TestSettingsSheet } from './TestSettingsSheet';

export function TestEditor({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation(['cbt', 'common']);
  const navigation = useAppNavigation();
  const testId = test.id;
  const questions = useQuestionsWhileFocused(testId);
  const { attempts } = useAttempts(testId);
  const updateTest = useAppStore(createTestStore, state => state.updateTest);
  const [openSheet, setOpenSheet] = useState<'menu' | 'settings' | null>(null);

  const addAction = useAsyncAction(async () => {
    assertQuestionCount(questions.length + 1);
    navigation.navigate('CbtQuestion', { testId, questionId: createId() });
  });

  return (
    <Screen
      title={test.title}
      actions={[
        {
          icon: 'ellipsis-horizontal',
          label: t('common:moreOptions'),
          onPress: () => setOpenSheet('menu'),
        },
      ]}
      footer={
        <>
          <TakeTestButton test={test} />
          {questions.length > 0 && (
            <IconButton
              variant="floating"
              icon="add"
              label={t('editor.addQuestion')}
              onPress={addAction.run}
            />
          )}
        </>
      }
    >
      <QuestionCards
        testId={testId}
        questions={questions}
        onAdd={addAction.run}
      >
        <SessionNotice testId={testId} />
        <SettingsGroup>
          <SettingsRow
            icon="options-outline"
            label={t('settings.title')}
            description={describeSettings(test)}
            onPress={() => setOpenSheet('settings')}
          />
          <SettingsRow
            icon="stats-chart-outline"
            label={t('results.title')}
            description={describeResults(attempts)}
            onPress={() => navigation.navigate('CbtResults', { testId })}
          />
        </SettingsGroup>
      </QuestionCards>
      {openSheet === 'menu' && (
        <TestMenuSheet
          test={test}
          questions={questions}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'settings' && (
        <TestSettingsSheet
          title={t('settings.title')}
          submitLabel={t('common:save')}
          settings={test}
          onSubmit={settings => updateTest(testId, settings)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
