import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatRelativeDay } from '../../../i18n/formatters';
import { joinAnswers, listHeadlineAnswers } from '../formatters';
import { useDeleteResponse } from '../hooks/useDeleteResponse';
import type { Form, FormResponse } from '../schemas';

interface ResponseRowProps {
  form: Form;
  response: FormResponse;
}

export function ResponseRow({ form, response }: ResponseRowProps): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const navigation = useAppNavigation();
  const deleteResponse = useDeleteResponse();
  const [firstAnswer, ...otherAnswers] = listHeadlineAnswers(form, response);
  return (
    <ListRow
      key={response.id}
      hasChevron
      title={firstAnswer ?? t('responses.response')}
      subtitle={joinAnswers(otherAnswers)}
      endContent={
        <AppText variant="metadata" color="textMuted">
          {formatRelativeDay(new Date(response.createdAt))}
        </AppText>
      }
      swipeActions={[
        {
          label: t('common:delete'),
          icon: 'trash-outline',
          color: 'danger',
          onPress: () => deleteResponse(response),
        },
      ]}
      onPress={() =>
        navigation.navigate('FormResponse', {
          formId: form.id,
          responseId: response.id,
        })
      }
    />
  );
}
