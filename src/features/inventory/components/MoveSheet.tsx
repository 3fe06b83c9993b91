import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../components/ToastProvider';
import { createFormResolver } from '../../../i18n/formResolver';
import { useServices } from '../../../services/ServicesContext';
import { useAppStore } from '../../../storage/StoresContext';
import { moveFormSchema } from '../inputSchemas';
import { createInventoryStore } from '../inventoryStore';
import { joinDetails } from '../labels';
import type { InventoryItem, StockMove } from '../schemas';
import { useSubmitAction } from '../useSubmitAction';

interface MoveSheetProps {
  item: InventoryItem;
  kind: StockMove['kind'];
  onClose(): void;
}

export function MoveSheet({ item, kind, onClose }: MoveSheetProps): ReactNode {
  const { t } = useTranslation('inventory');
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { recordMove, recordCount, undoMove } = useAppStore(
    createInventoryStore,
    state => state,
  );
  const form = useForm({
    resolver: createFormResolver(moveFormSchema),
    defaultValues: { qty: '', note: '' },
  });
  const submitAction = useSubmitAction(form, 'qty', async ({ qty, note }) => {
    const move =
      kind === 'adjust'
        ? await recordCount(item.id, qty, note)
        : await recordMove(item.id, kind, qty, note);
    onClose();
    haptics.triggerLightImpact();
    if (move === null) {
      showToast(t('move.countMatches'));
    } else {
      showToast(
        t(`move.recorded.${kind}`, {
          name: item.name,
          qty,
          balance: move.balance,
        }),
        {
          onUndo: () => undoMove(move),
        },
      );
    }
  });

  return (
    <Sheet
      title={joinDetails([t(`kinds.${kind}`), item.name])}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="qty"
        label={kind === 'adjust' ? t('move.countedQty') : t('fields.qty')}
        hint={t('inStockCount', { qty: item.qty })}
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={() => submitAction.run()}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('fields.note')}
        placeholder={t('optional')}
        enterKeyHint="done"
        onSubmitEditing={() => submitAction.run()}
      />
      <Button
        label={t(`move.submit.${kind}`)}
        isBusy={submitAction.isPending}
        onPress={submitAction.run}
      />
    </Sheet>
  );
}
