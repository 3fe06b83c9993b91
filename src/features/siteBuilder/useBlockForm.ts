import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAutosave } from '../../hooks/useAutosave';
import { useFormChanges } from '../../hooks/useFormChanges';
import { createFormResolver } from '../../i18n/formResolver';
import {
  blockFormSchema,
  getBlockFormValues,
  type BlockFormValues,
} from './blockForm';
import { blockContentSchema, type Block } from './schemas';

interface BlockForm extends Pick<
  UseFormReturn<BlockFormValues>,
  'control' | 'handleSubmit'
> {
  /** True when the values cannot be stored: the content is too long or the last save failed. */
  hasUnsavedChanges: boolean;
  flushSave(): Promise<void>;
}

/** A form for `block` that calls `saveValues` as the user types. */
export function useBlockForm(
  block: Block,
  saveValues: (values: BlockFormValues) => Promise<void>,
): BlockForm {
  const { scheduleSave, flushSave } = useAutosave();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const form = useForm({
    resolver: createFormResolver(blockFormSchema),
    defaultValues: getBlockFormValues(block),
    mode: 'onTouched',
  });
  const { control, handleSubmit, formState, trigger } = form;

  useFormChanges(form, values => {
    void trigger('content');
    if (!blockContentSchema.safeParse(values.content).success) {
      return;
    }
    scheduleSave(async () => {
      try {
        await saveValues(values);
        setHasSaveFailed(false);
      } catch (error) {
        setHasSaveFailed(true);
        throw error;
      }
    });
  });

  const isTooLong = Boolean(formState.errors.content);
  return {
    control,
    handleSubmit,
    flushSave,
    hasUnsavedChanges: hasSaveFailed || isTooLong,
  };
}
