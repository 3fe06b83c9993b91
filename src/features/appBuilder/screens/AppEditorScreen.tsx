import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ColorField } from '../../../components/ColorField';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAutosave } from '../../../hooks/useAutosave';
import { useFormChanges } from '../../../hooks/useFormChanges';
import { createFormResolver } from '../../../i18n/formResolver';
import type { RouteProps } from '../../../navigation/routes';
import { useAppStore, useStores } from '../../../storage/StoresContext';
import type { SiteProject } from '../../siteBuilder';
import {
  applyAppFormValues,
  createAppFormSchema,
  getAppFormValues,
} from '../appForm';
import { createAppProjectStore } from '../appProjectStore';
import { IconCard } from '../components/IconCard';
import { SourceField } from '../components/SourceField';
import type { AppProject } from '../schemas';
import { shareAndroidProject } from '../shareAndroidProject';
import { useDeleteApp } from '../useDeleteApp';
import { useProjects } from '../useProjects';

export function AppEditorScreen({ route }: RouteProps<'AppEditor'>): ReactNode {
  const { apps, sites } = useProjects();
  // Only the loaded list opens this screen, so `app` is missing only as it closes after a deletion.
  const app = apps.find(({ id }) => id === route.params.appId);
  return app ? <AppForm app={app} sites={sites} /> : null;
}

function AppForm({
  app,
  sites,
}: {
  app: AppProject;
  sites: SiteProject[];
}): ReactNode {
  const { t } = useTranslation(['appBuilder', 'common']);
  const stores = useStores();
  const deleteApp = useDeleteApp(useAppNavigation().goBack);
  const updateRecord = useAppStore(
    createAppProjectStore,
    state => state.updateRecord,
  );
  const { scheduleSave, flushSave } = useAutosave();
  const form = useForm({
    resolver: createFormResolver(createAppFormSchema(sites)),
    defaultValues: getAppFormValues(app),
    mode: 'onChange',
  });
  const { control, handleSubmit } = form;
  useFormChanges(form, values =>
    scheduleSave(() =>
      updateRecord(app.id, current => applyAppFormValues(current, values)),
    ),
  );

  function updateApp(change: Partial<AppProject>): Promise<void> {
    return updateRecord(app.id, current => ({ ...current, ...change }));
  }
  const generateAction = useAsyncAction(
    handleSubmit(async values => {
      await flushSave();
      await shareAndroidProject(stores, applyAppFormValues(app, values));
    }),
  );

  return (
    <ScrollScreen
      title={t('editorTitle')}
      actions={[
        {
          icon: 'trash-outline',
          label: t('common:delete'),
          onPress: () => deleteApp(app),
        },
      ]}
      footer={
        <Button
          isExpanded
          icon="construct-outline"
          label={t('generate')}
          isBusy={generateAction.isPending}
          onPress={generateAction.run}
        />
      }
    >
      <Notice icon="laptop-outline" message={t('compileNotice')} />
      <IconCard app={app} onChange={updateApp} />
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        autoCapitalize="words"
      />
      <ColorField
        label={t('colour')}
        value={app.colour}
        onChange={colour => updateApp({ colour })}
      />
      <SourceField control={control} sites={sites} />
      <FormTextField
        control={control}
        name="packageId"
        label={t('packageId.label')}
        hint={t('packageId.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </ScrollScreen>
  );
}
