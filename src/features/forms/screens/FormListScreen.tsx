import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { useAppStore } from '../../../storage/StoresContext';
import { sortNewestFirst } from '../../../utils/sortNewestFirst';
import { FormRow } from '../components/FormRow';
import { NewFormSheet } from '../components/NewFormSheet';
import { createFormStore } from '../formStore';
import { useFormsLoadState } from '../hooks/useRecords';

export function FormListScreen(): ReactNode {
  const { t } = useTranslation('forms');
  const loadState = useFormsLoadState();
  const records = useAppStore(createFormStore, state => state.records);
  const forms = useMemo(() => sortNewestFirst(records), [records]);
  const [isCreating, setIsCreating] = useState(false);
  const createButton = {
    icon: 'add',
    label: t('list.newForm'),
    onPress: () => setIsCreating(true),
  } as const;

  return (
    <Screen
      title={t('title')}
      loadState={loadState}
      footer={forms.length > 0 && <Button isExpanded {...createButton} />}
    >
      <ScreenList
        data={forms}
        keyExtractor={form => form.id}
        renderItem={({ item }) => <FormRow key={item.id} form={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-outline"
            title={t('list.emptyTitle')}
            description={t('list.emptyDescription')}
            action={createButton}
          />
        }
      />
      {isCreating && <NewFormSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
