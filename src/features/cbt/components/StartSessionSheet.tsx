import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useToast } from '../../../components/ToastProvider';
import { getLoadedState } from '../../../storage/loadingSlice';
import { useStores } from '../../../storage/StoresContext';
import { createExamLockStore, requiresLock } from '../examLockStore';
import { describeTest } from '../formatters';
import { assertQuestionsComplete } from '../questions';
import { getQuestionStoreFactory } from '../questionStore';
import { candidateNameSchema, type Test } from '../schemas';
import { createSessionStore } from '../sessionStore';

interface StartSessionSheetProps {
  test: Test;
  onStarted(): void;
  onClose(): void;
}

export function StartSessionSheet({
  test,
  onStarted,
  onClose,
}: StartSessionSheetProps): ReactNode {
  const { t } = useTranslation('cbt');
  const stores = useStores();
  const { hideToast } = useToast();

  async function handleSubmit(candidateName: string): Promise<void> {
    const { questions } = await getLoadedState(
      stores,
      getQuestionStoreFactory(test.id),
    );
    assertQuestionsComplete(questions);
    if (requiresLock(test)) {
      const renewedAt = new Date().toISOString();
      const locks = await getLoadedState(stores, createExamLockStore);
      await locks.updateRecord(test.id, lock => ({ ...lock, renewedAt }));
    }
    const { startSession } = await getLoadedState(stores, createSessionStore);
    await startSession(test, questions, candidateName);
    hideToast();
    onStarted();
  }

  return (
    <TextPromptSheet
      title={test.title}
      field={{
        label: t('start.candidateName'),
        hint: t('start.hint', {
          summary: describeTest(test.questionIds.length, test.timeLimitMin),
        }),
        autoCapitalize: 'words',
        autoCorrect: false,
        enterKeyHint: 'go',
      }}
      schema={candidateNameSchema}
      submitLabel={t('start.start')}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
