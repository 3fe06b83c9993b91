import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import type { RouteProps } from '../../../navigation/routes';
import { LauncherIcon } from '../components/LauncherIcon';
import { NewAppSheet } from '../components/NewAppSheet';
import type { AppProject } from '../schemas';
import { useDeleteApp } from '../useDeleteApp';
import { useProjects } from '../useProjects';

export function AppListScreen({
  navigation,
}: RouteProps<'AppList'>): ReactNode {
  const { t } = useTranslation(['appBuilder', 'common']);
  const { apps, sites, loadState } = useProjects();
  const deleteApp = useDeleteApp();
  const [isCreating, setIsCreating] = useState(false);

  function describeSource({ sourceType, sourceRef }: AppProject): string {
    if (sourceType === 'url') {
      return sourceRef;
    }
    const site = sites.find(({ id }) => id === sourceRef);
    return site
      ? t('source.builtIn', { name: site.name })
      : t('source.siteDeleted');
  }

  return (
    <Screen
      title={t('title')}
      loadState={loadState}
      footer={
        <Button
          isExpanded
          icon="add"
          label={t('newApp')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <ScreenList
        data={apps}
        keyExtractor={app => app.id}
        renderItem={({ item: app }) => (
          <ListRow
            key={app.id}
            hasChevron
            title={app.name}
            subtitle={describeSource(app)}
            startContent={<LauncherIcon app={app} size={52} />}
            swipeActions={[
              {
                label: t('common:delete'),
                icon: 'trash-outline',
                color: 'danger',
                onPress: () => deleteApp(app),
              },
            ]}
            onPress={() => navigation.navigate('AppEditor', { appId: app.id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="phone-portrait-outline"
            title={t('emptyTitle')}
            description={t('emptyDescription')}
          />
        }
      />
      {isCreating && <NewAppSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
