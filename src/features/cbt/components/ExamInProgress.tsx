import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollScreen } from '../../../components/ScrollScreen';
import type { Test } from '../schemas';
import { SessionNotice } from './SessionNotice';
import { TakeTestButton } from './TakeTestButton';

/** Replaces the editor on the teacher's phone, so that a candidate cannot leave an exam to read its answers. */
export function ExamInProgress({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation('cbt');
  return (
    <ScrollScreen title={test.title} footer={<TakeTestButton test={test} />}>
      <SessionNotice testId={test.id} />
      <EmptyState
        icon="lock-closed-outline"
        title={t('examInProgress.title')}
        description={t('examInProgress.description')}
      />
    </ScrollScreen>
  );
}
