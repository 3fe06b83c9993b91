import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDeleteForm } from '../hooks/useDeleteForm';
import { useResponseCount } from '../hooks/useRecords';
import type { Form } from '../schemas';

export function FormRow({ form }: { form: Form }): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const navigation = useAppNavigation();
  const responseCount = useResponseCount(form.id);
  const deleteForm = useDeleteForm(form);
  return (
    <ListRow
      hasChevron
      title={form.title}
      subtitle={[
        t('fieldCount', { count: form.fields.length }),
        t('responseCount', { count: responseCount }),
      ].join(' · ')}
      startContent={<IconTile icon="clipboard-outline" tone="work" />}
      swipeActions={[
        {
          label: t('common:delete'),
          icon: 'trash-outline',
          color: 'danger',
          onPress: deleteForm,
        },
      ]}
      onPress={() => navigation.navigate('FormEditor', { formId: form.id })}
    />
  );
}
