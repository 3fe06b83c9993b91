import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { createFormResolver } from '../i18n/formResolver';
import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { Sheet } from './Sheet';
import type { TextFieldProps } from './TextField';

interface TextPromptSheetProps {
  title: string;
  field: TextFieldProps;
  schema: z.ZodType<string, string>;
  initialText?: string;
  submitLabel: string;
  /** The sheet closes when this resolves, and keeps its text when it rejects. */
  onSubmit(text: string): Promise<void>;
  onClose(): void;
}

/** A sheet that asks for one text value, such as a new name. */
export function TextPromptSheet({
  title,
  field,
  schema,
  initialText = '',
  submitLabel,
  onSubmit,
  onClose,
}: TextPromptSheetProps): ReactNode {
  const { control, formState, handleSubmit } = useForm({
    resolver: createFormResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const submitAction = useAsyncAction(
    handleSubmit(async ({ text }) => {
      await onSubmit(text);
      onClose();
    }),
  );
  return (
    <Sheet
      title={title}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="text"
        onSubmitEditing={field.multiline ? undefined : () => submitAction.run()}
        {...field}
      />
      <Button
        label={submitLabel}
        isBusy={submitAction.isPending}
        onPress={submitAction.run}
      />
    </Sheet>
  );
}
