import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/ToastProvider';
import { useConfirm } from '../../../components/useConfirm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RouteProps } from '../../../navigation/routes';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import { ItemSheet } from '../components/ItemSheet';
import { MoveButtons } from '../components/MoveButtons';
import { MoveList } from '../components/MoveList';
import { MoveSheet } from '../components/MoveSheet';
import { createInventoryStore } from '../inventoryStore';
import type { InventoryItem, StockMove } from '../schemas';
import { useItem } from '../useItem';

export function ItemScreen({ route }: RouteProps<'InventoryItem'>): ReactNode {
  const { t } = useTranslation('inventory');
  const loadState = useLoadState(createInventoryStore);
  const item = useItem(route.params.itemId);
  return item ? (
    <LoadedItemScreen item={item} />
  ) : (
    <Screen title={t('title')} loadState={loadState}>
      <EmptyState icon="cube-outline" title={t('errors.itemDeleted')} />
    </Screen>
  );
}

function LoadedItemScreen({ item }: { item: InventoryItem }): ReactNode {
  const { t } = useTranslation(['inventory', 'common']);
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();
  const deleteItem = useAppStore(
    createInventoryStore,
    state => state.deleteItem,
  );
  const [moveKind, setMoveKind] = useState<StockMove['kind'] | null>(null);
  const [isEditing, setIsEditing] = useState(false);

  const deleteAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('item.deleteTitle', { name: item.name }),
      message: t('item.deleteMessage'),
      confirmLabel: t('item.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteItem(item.id);
      navigation.goBack();
      showToast(t('common:deleted', { name: item.name }));
    }
  });

  return (
    <Screen
      title={item.name}
      actions={[
        {
          icon: 'create-outline',
          label: t('common:edit'),
          onPress: () => setIsEditing(true),
        },
        {
          icon: 'trash-outline',
          label: t('common:delete'),
          onPress: deleteAction.run,
        },
      ]}
      footer={<MoveButtons onSelect={setMoveKind} />}
    >
      <MoveList item={item} />
      {moveKind && (
        <MoveSheet
          item={item}
          kind={moveKind}
          onClose={() => setMoveKind(null)}
        />
      )}
      {isEditing && (
        <ItemSheet item={item} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
}
