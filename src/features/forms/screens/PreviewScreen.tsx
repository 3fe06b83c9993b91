import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../components/ToastProvider';
import type { RouteProps } from '../../../navigation/routes';
import { ResponseForm } from '../components/ResponseForm';
import { useStoredForm } from '../hooks/useRecords';

export function PreviewScreen({ route }: RouteProps<'FormPreview'>): ReactNode {
  const { t } = useTranslation('forms');
  const { showToast } = useToast();
  const form = useStoredForm(route.params.formId);
  return (
    form && (
      <ResponseForm
        title={form.title}
        fields={form.fields}
        submitLabel={t('preview.check')}
        onSubmit={async () => showToast(t('preview.complete'))}
      >
        <Notice icon="eye-outline" message={t('preview.notice')} />
      </ResponseForm>
    )
  );
}
