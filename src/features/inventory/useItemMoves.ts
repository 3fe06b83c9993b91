import { useEffect, useState } from 'react';
import { useStores, type LoadState } from '../../storage/StoresContext';
import { MOVE_PAGE_SIZE, readLatestMoves } from './inventoryRepository';
import type { InventoryItem, StockMove } from './schemas';

interface ItemMoves extends LoadState {
  /** Newest first. */
  moves: StockMove[];
  loadOlderMoves(): void;
}

/** Reads the latest moves of `item`, and reads them again when it changes. */
export function useItemMoves(item: InventoryItem): ItemMoves {
  const { records } = useStores();
  const [request, setRequest] = useState({ maxCount: MOVE_PAGE_SIZE });
  const [result, setResult] = useState<Pick<ItemMoves, 'status' | 'moves'>>({
    status: 'loading',
    moves: [],
  });

  useEffect(() => {
    let isCurrent = true;
    readLatestMoves(records, [item], request.maxCount).then(
      moves => isCurrent && setResult({ status: 'ready', moves }),
      () => isCurrent && setResult({ status: 'failed', moves: [] }),
    );
    return () => {
      isCurrent = false;
    };
  }, [records, item, request]);

  return {
    ...result,
    retry: () => setRequest({ maxCount: MOVE_PAGE_SIZE }),
    loadOlderMoves() {
      if (result.status === 'ready' && request.maxCount < item.moveCount) {
        // Each read starts at the newest move, so doubling keeps the total cost linear.
        setRequest({ maxCount: request.maxCount * 2 });
      }
    },
  };
}
