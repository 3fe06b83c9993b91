import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { Column } from '../../components/Stack';
import { useConfirm } from '../../components/useConfirm';
import { FEATURES } from '../../features';
import type { ServerResource } from '../../features/featureDefinition';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Stores } from '../../storage/stores';
import { useStores } from '../../storage/StoresContext';

/** Lists what only this phone can delete from the server, and offers to delete each. */
export function ServerDataGroup(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const stores = useStores();
  const requestConfirmation = useConfirm();
  const {
    data: resources = [],
    isError,
    refetch,
  } = useQuery({
    queryKey: ['serverResources'],
    queryFn: () => listServerResources(stores),
    networkMode: 'always',
    gcTime: 0,
  });

  const deleteAction = useAsyncAction(async (resource: ServerResource) => {
    const isConfirmed = await requestConfirmation({
      title: t('clear.server.confirmTitle', { name: resource.name }),
      message: resource.deletionWarning,
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await resource.deleteResource();
      await refetch();
    }
  });

  if (isError) {
    return (
      <Notice
        message={t('clear.server.unknown')}
        action={{ label: t('common:retry'), onPress: refetch }}
      />
    );
  }
  return (
    resources.length > 0 && (
      <Column gap={8}>
        <SettingsGroup title={t('clear.server.title')}>
          {resources.map(resource => (
            <SettingsRow
              key={resource.id}
              icon="cloud-outline"
              label={resource.name}
              description={resource.kind}
              valueText={t('common:delete')}
              onPress={() => deleteAction.run(resource)}
            />
          ))}
        </SettingsGroup>
        <AppText variant="caption" color="textMuted">
          {t('clear.server.explanation')}
        </AppText>
      </Column>
    )
  );
}

async function listServerResources(stores: Stores): Promise<ServerResource[]> {
  const lists = await Promise.all(
    FEATURES.map(feature => feature.listServerResources?.(stores) ?? []),
  );
  return lists.flat();
}
