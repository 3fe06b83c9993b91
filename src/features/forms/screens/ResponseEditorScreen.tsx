import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { RouteProps } from '../../../navigation/routes';
import { useAppStore } from '../../../storage/StoresContext';
import { ResponseForm } from '../components/ResponseForm';
import { useStoredForm, useStoredResponse } from '../hooks/useRecords';
import { mergeAnswers } from '../inputs';
import { getResponseStoreFactory } from '../responseStore';

export function ResponseEditorScreen({
  route,
}: RouteProps<'FormResponseEditor'>): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const { formId, responseId } = route.params;
  const form = useStoredForm(formId);
  const response = useStoredResponse(formId, responseId);
  const replaceResponse = useAppStore(
    getResponseStoreFactory(formId),
    state => state.replaceResponse,
  );
  const [isChanged, setIsChanged] = useState(false);
  const closeScreen = useDiscardGuard(isChanged);

  if (!form || !response) {
    return null;
  }
  return (
    <ResponseForm
      title={t('responses.edit')}
      fields={form.fields}
      initialValues={response.values}
      submitLabel={t('common:save')}
      onChange={() => setIsChanged(true)}
      onSubmit={async answers => {
        const values = mergeAnswers(form.fields, response.values, answers);
        await replaceResponse({ ...response, values });
        closeScreen();
      }}
    />
  );
}
