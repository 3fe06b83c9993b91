import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStores } from '../../../storage/StoresContext';
import { refreshMembership } from '../membership';
import { useDeleteMembership } from '../useDeleteMembership';

export function BannedScreen(): ReactNode {
  const { t } = useTranslation('members');
  const stores = useStores();
  const checkAction = useAsyncAction(() => refreshMembership(stores));
  const deleteAction = useDeleteMembership();
  return (
    <ScrollScreen title={t('title')}>
      <EmptyState
        icon="ban-outline"
        title={t('banned.title')}
        description={t('banned.description')}
        action={{
          label: t('banned.check'),
          isBusy: checkAction.isPending,
          onPress: checkAction.run,
        }}
        secondaryAction={{
          variant: 'danger',
          label: t('deletion.action'),
          isBusy: deleteAction.isPending,
          onPress: deleteAction.run,
        }}
      />
    </ScrollScreen>
  );
}
