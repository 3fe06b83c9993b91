import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createFormResolver } from '../../../i18n/formResolver';
import { useAppStore } from '../../../storage/StoresContext';
import { createAppFormSchema, createAppProject } from '../appForm';
import { createAppProjectStore } from '../appProjectStore';
import { useProjects } from '../useProjects';
import { SourceField } from './SourceField';

export function NewAppSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['appBuilder', 'common']);
  const navigation = useAppNavigation();
  const { apps, sites } = useProjects();
  const saveRecord = useAppStore(
    createAppProjectStore,
    state => state.saveRecord,
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: createFormResolver(createAppFormSchema(sites)),
    defaultValues: {
      name: '',
      sourceType: sites.length > 0 ? 'site' : 'url',
      siteId: sites[0]?.id ?? '',
      url: '',
    },
  });
  const createAction = useAsyncAction(
    handleSubmit(async values => {
      const app = createAppProject(values, sites, apps);
      await saveRecord(app);
      onClose();
      navigation.navigate('AppEditor', { appId: app.id });
    }),
  );
  return (
    <Sheet
      title={t('newApp')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        autoCapitalize="words"
      />
      <SourceField control={control} sites={sites} />
      <Button
        label={t('common:continue')}
        isBusy={createAction.isPending}
        onPress={createAction.run}
      />
    </Sheet>
  );
}
