import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useToast } from '../../../components/ToastProvider';
import { useAppStore } from '../../../storage/StoresContext';
import { createExamLockStore, LOCK_DURATION_HOURS } from '../examLockStore';
import type { ExamLock } from '../schemas';

const PIN_PATTERN = /^\p{Nd}{4,8}$/u;

interface LockSheetProps {
  testId: string;
  onClose(): void;
}

/** Shows the PIN as it is typed, so that it needs no second entry. */
export function LockSheet({ testId, onClose }: LockSheetProps): ReactNode {
  const { t } = useTranslation('cbt');
  const { hideToast } = useToast();
  const saveLock = useAppStore(createExamLockStore, state => state.saveRecord);

  async function lockExam(pin: string): Promise<void> {
    await saveLock({ id: testId, pin, renewedAt: new Date().toISOString() });
    // Its Undo would let a candidate change the questions.
    hideToast();
  }

  return (
    <TextPromptSheet
      title={t('lock.lockTitle')}
      field={{
        label: t('lock.choosePin'),
        hint: t('lock.choosePinHint'),
        inputMode: 'numeric',
      }}
      schema={z
        .string()
        .trim()
        .refine(pin => PIN_PATTERN.test(pin), t('lock.invalidPin'))}
      submitLabel={t('lock.lock')}
      onSubmit={lockExam}
      onClose={onClose}
    />
  );
}

interface UnlockSheetProps {
  lock: ExamLock;
  onClose(): void;
}

export function UnlockSheet({ lock, onClose }: UnlockSheetProps): ReactNode {
  const { t } = useTranslation('cbt');
  const deleteLock = useAppStore(
    createExamLockStore,
    state => state.deleteRecord,
  );
  return (
    <TextPromptSheet
      title={t('lock.unlockTitle')}
      field={{
        label: t('lock.pin'),
        hint: t('lock.forgottenPinHint', { hours: LOCK_DURATION_HOURS }),
        inputMode: 'numeric',
        secureTextEntry: true,
      }}
      schema={z
        .string()
        .trim()
        .refine(pin => pin === lock.pin, t('lock.wrongPin'))}
      submitLabel={t('lock.unlock')}
      onSubmit={() => deleteLock(lock.id)}
      onClose={onClose}
    />
  );
}
