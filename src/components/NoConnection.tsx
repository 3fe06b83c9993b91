import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useServices } from '../services/ServicesContext';
import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface NoConnectionProps {
  /** Called after the connection state is refreshed, to repeat the failed request. */
  onRetry?(): unknown;
}

interface NoConnectionStateProps extends NoConnectionProps {
  description?: string;
  secondaryAction?: ButtonProps;
}

/** Replaces a screen's content when the phone is offline or the server is unreachable. */
export function NoConnectionState({
  onRetry,
  ...stateProps
}: NoConnectionStateProps): ReactNode {
  const { t } = useTranslation();
  const retryButton = useRetryButton(onRetry);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('errors.noConnection')}
      action={retryButton}
      {...stateProps}
    />
  );
}

/** The same message above content that stays usable. */
export function NoConnectionNotice({ onRetry }: NoConnectionProps): ReactNode {
  const { t } = useTranslation();
  const retryButton = useRetryButton(onRetry);
  return (
    <Notice
      icon="cloud-offline-outline"
      message={t('errors.noConnection')}
      action={retryButton}
    />
  );
}

function useRetryButton(onRetry?: () => unknown): ButtonProps {
  const { t } = useTranslation();
  const { connectivity } = useServices();
  const retryAction = useAsyncAction(async () => {
    await connectivity.refreshState();
    await onRetry?.();
  });
  return {
    label: t('retry'),
    isBusy: retryAction.isPending,
    onPress: retryAction.run,
  };
}
