import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/Field';
import { FormTextField } from '../../../components/FormTextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { SheetButtons } from '../../../components/SheetButtons';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createFormResolver } from '../../../i18n/formResolver';
import { useAppStore } from '../../../storage/StoresContext';
import { DEFAULT_PRIORITY, PRIORITIES, todoFormSchema } from '../schemas';
import type { Todo } from '../schemas';
import { createTodo, createTodoStore } from '../todoStore';
import { useDeleteTodos } from '../useDeleteTodos';
import { DueDateField } from './DueDateField';

const MAX_SINGLE_LINE_LENGTH = 32;

interface TodoSheetProps {
  /** The task to edit. Omit it to add one. */
  todo?: Todo;
  onClose(): void;
}

export function TodoSheet({ todo, onClose }: TodoSheetProps): ReactNode {
  const { t } = useTranslation(['todos', 'common']);
  const { addTodos, updateRecord } = useAppStore(
    createTodoStore,
    state => state,
  );
  const deleteTodos = useDeleteTodos();
  const { control, formState, handleSubmit } = useForm({
    resolver: createFormResolver(todoFormSchema),
    defaultValues: todo ?? { title: '', due: null, priority: DEFAULT_PRIORITY },
  });
  const saveAction = useAsyncAction(
    handleSubmit(async values => {
      if (todo) {
        await updateRecord(todo.id, current => ({ ...current, ...values }));
      } else {
        await addTodos([createTodo(values)]);
      }
      onClose();
    }),
  );
  const deleteAction = useAsyncAction(async (deletedTodo: Todo) => {
    await deleteTodos([deletedTodo]);
    onClose();
  });

  return (
    <Sheet
      title={todo ? t('editTask') : t('newTask')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('titlePlaceholder')}
        autoFocus={!todo}
        multiline={todo && todo.title.length > MAX_SINGLE_LINE_LENGTH}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        onSubmitEditing={() => saveAction.run()}
      />
      <Controller
        control={control}
        name="due"
        render={({ field }) => (
          <DueDateField value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="priority"
        render={({ field }) => (
          <Field label={t('fields.priority')}>
            <SegmentedControl
              label={t('fields.priority')}
              segments={PRIORITIES.map(value => ({
                value,
                label: t(`priorities.${value}`),
              }))}
              selectedValue={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <SheetButtons
        submitAction={saveAction}
        onDelete={todo && (() => deleteAction.run(todo))}
      />
    </Sheet>
  );
}
