import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SettingsRow } from '../../../components/SettingsRow';
import type { ExamLock, Test } from '../schemas';
import { UnlockSheet } from './PinSheets';
import { SessionNotice } from './SessionNotice';
import { TakeTestButton } from './TakeTestButton';
import { TestCoverCard } from './TestCoverCard';

interface LockedExamProps {
  test: Test;
  lock: ExamLock;
}

/** Replaces the editor while candidates use the teacher's phone. */
export function LockedExam({ test, lock }: LockedExamProps): ReactNode {
  const { t } = useTranslation('cbt');
  const [isUnlocking, setIsUnlocking] = useState(false);
  return (
    <ScrollScreen
      title={t('list.exam')}
      footer={<TakeTestButton test={test} />}
    >
      <SessionNotice testId={test.id} />
      <TestCoverCard
        settings={test}
        questionCount={test.questionIds.length}
        examInstructions={t('lock.instructions')}
      />
      <SettingsGroup>
        <SettingsRow
          icon="key-outline"
          label={t('lock.unlockTitle')}
          description={t('lock.unlockDescription')}
          onPress={() => setIsUnlocking(true)}
        />
      </SettingsGroup>
      {isUnlocking && (
        <UnlockSheet lock={lock} onClose={() => setIsUnlocking(false)} />
      )}
    </ScrollScreen>
  );
}
