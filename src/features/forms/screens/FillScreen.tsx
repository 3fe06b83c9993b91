import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { PendingScreen } from '../../../components/PendingScreen';
import { useConfirmDiscard } from '../../../components/useConfirmDiscard';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAutosave } from '../../../hooks/useAutosave';
import type { RouteProps } from '../../../navigation/routes';
import { useLoadState, useStores } from '../../../storage/StoresContext';
import { ResponseForm } from '../components/ResponseForm';
import { SavedConfirmation } from '../components/SavedConfirmation';
import { getDraftStoreFactory } from '../draftStore';
import { useStoredForm } from '../hooks/useRecords';
import type { Answers, Form } from '../schemas';

export function FillScreen({ route }: RouteProps<'FormFill'>): ReactNode {
  const { formId } = route.params;
  const loadState = useLoadState(getDraftStoreFactory(formId));
  const form = useStoredForm(formId);
  const [isSubmitted, setIsSubmitted] = useState(false);

  if (!form || loadState.status !== 'ready') {
    return <PendingScreen title={form?.title} loadState={loadState} />;
  }
  return isSubmitted ? (
    <SavedConfirmation
      form={form}
      onFillAnother={() => setIsSubmitted(false)}
    />
  ) : (
    <DraftForm form={form} onSubmitted={() => setIsSubmitted(true)} />
  );
}

function DraftForm({
  form,
  onSubmitted,
}: {
  form: Form;
  onSubmitted(): void;
}): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const confirmDiscard = useConfirmDiscard();
  const { scheduleSave, flushSave } = useAutosave();
  // Not subscribed, so that an autosave renders no field.
  const { inputs, saveDraft, submitDraft } = useStores()
    .getStore(getDraftStoreFactory(form.id))
    .getState();
  const [isRestored, setIsRestored] = useState(() =>
    form.fields.some(({ id }) => inputs[id]),
  );

  const clearAction = useAsyncAction(async () => {
    if (await confirmDiscard()) {
      await flushSave();
      await saveDraft({});
      setIsRestored(false);
    }
  });

  async function handleSubmit(answers: Answers): Promise<void> {
    // An autosave that ran after the submission would bring the draft back.
    await flushSave();
    await submitDraft(answers);
    onSubmitted();
  }

  return (
    <ResponseForm
      key={isRestored ? 'restored' : 'blank'}
      title={form.title}
      fields={form.fields}
      initialValues={inputs}
      submitLabel={t('common:save')}
      onChange={changedInputs => scheduleSave(() => saveDraft(changedInputs))}
      onSubmit={handleSubmit}
    >
      {isRestored && (
        <Notice
          tone="work"
          icon="time-outline"
          message={t('fill.restored')}
          action={{ label: t('fill.clear'), onPress: clearAction.run }}
        />
      )}
    </ResponseForm>
  );
}
