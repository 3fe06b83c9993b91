import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmDiscard } from '../../../components/useConfirmDiscard';
import type { RouteProps } from '../../../navigation/routes';
import { useAppStore } from '../../../storage/StoresContext';
import { ResponseForm } from '../components/ResponseForm';
import { useStoredForm, useStoredResponse } from '../hooks/useRecords';
import { mergeAnswers } from '../inputs';
import { getResponseStoreFactory } from '../responseStore';

export function ResponseEditorScreen({
  route,
  navigation,
}: RouteProps<'FormResponseEditor'>): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const { formId, responseId } = route.params;
  const confirmDiscard = useConfirmDiscard();
  const form = useStoredForm(formId);
  const response = useStoredResponse(formId, responseId);
  const replaceResponse = useAppStore(
    getResponseStoreFactory(formId),
    state => state.replaceResponse,
  );
  const [status, setStatus] = useState<'unchanged' | 'changed' | 'saved'>(
    'unchanged',
  );

  usePreventRemove(status === 'changed', async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
  // Closes only after the render that lifts usePreventRemove.
  useEffect(() => {
    if (status === 'saved') {
      navigation.goBack();
    }
  }, [navigation, status]);

  if (!form || !response) {
    return null;
  }
  return (
    <ResponseForm
      title={t('responses.edit')}
      fields={form.fields}
      initialValues={response.values}
      submitLabel={t('common:save')}
      onChange={() => setStatus('changed')}
      onSubmit={async answers => {
        const values = mergeAnswers(form.fields, response.values, answers);
        await replaceResponse({ ...response, values });
        setStatus('saved');
      }}
    />
  );
}
