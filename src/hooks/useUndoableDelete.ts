import { useToast } from '../components/ToastProvider';
import type { RecordListSlice } from '../storage/recordListSlice';
import { useAsyncAction } from './useAsyncAction';

/** Returns a function that deletes a record of `list`, then shows `message` with Undo. */
export function useUndoableDelete<Value extends { id: string }>(
  list: RecordListSlice<Value>,
  message: string,
): (record: Value) => Promise<void> {
  const { showToast } = useToast();
  return useAsyncAction(async (record: Value) => {
    await list.deleteRecord(record.id);
    showToast(message, { onUndo: () => list.saveRecord(record) });
  }).run;
}
