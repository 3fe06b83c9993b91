import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function LoadFailedState({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('loadFailed.title')}
      description={t('loadFailed.description')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
