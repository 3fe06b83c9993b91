import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../components/ToastProvider';
import { createFormResolver } from '../../../i18n/formResolver';
import { useAppStore } from '../../../storage/StoresContext';
import { formatCostInput } from '../costInput';
import { itemFormSchema } from '../inputSchemas';
import { createInventoryStore } from '../inventoryStore';
import type { InventoryItem } from '../schemas';
import { useSubmitAction } from '../useSubmitAction';
import { ItemFields } from './ItemFields';

interface ItemSheetProps {
  /** The item to edit. Omit it to add one. */
  item?: InventoryItem;
  onClose(): void;
}

export function ItemSheet({ item, onClose }: ItemSheetProps): ReactNode {
  const { t } = useTranslation(['inventory', 'common']);
  const { showToast } = useToast();
  const saveItems = useAppStore(createInventoryStore, state => state.saveItems);
  const form = useForm({
    resolver: createFormResolver(itemFormSchema),
    defaultValues: {
      name: item?.name ?? '',
      sku: item?.sku ?? '',
      unit: item?.unit ?? '',
      unitCost: item ? formatCostInput(item.unitCost) : '',
      qty: '',
      reorderLevel: String(item?.reorderLevel ?? ''),
    },
  });
  const saveAction = useSubmitAction(
    form,
    'sku',
    async ({ qty, ...details }) => {
      if (item) {
        await saveItems([{ ...details, id: item.id }]);
      } else {
        await saveItems([{ ...details, qty }]);
        showToast(t('item.added', { name: details.name }));
      }
      onClose();
    },
  );

  return (
    <Sheet
      title={item ? t('item.edit') : t('item.new')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <ItemFields form={form} isNewItem={!item} onSubmit={saveAction.run} />
      <Button
        label={t('common:save')}
        isBusy={saveAction.isPending}
        onPress={saveAction.run}
      />
    </Sheet>
  );
}
