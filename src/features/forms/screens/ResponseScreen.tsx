import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { Column } from '../../../components/Stack';
import { formatTimestamp } from '../../../i18n/formatters';
import type { RouteProps } from '../../../navigation/routes';
import { GUTTER } from '../../../theme/layout';
import { listReportedFields } from '../fields';
import { formatAnswer } from '../formatters';
import { useDeleteResponse } from '../hooks/useDeleteResponse';
import { useStoredForm, useStoredResponse } from '../hooks/useRecords';

export function ResponseScreen({
  route,
  navigation,
}: RouteProps<'FormResponse'>): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const { formId, responseId } = route.params;
  const form = useStoredForm(formId);
  const response = useStoredResponse(formId, responseId);
  const deleteResponse = useDeleteResponse(navigation.goBack);
  if (!form || !response) {
    return null;
  }
  return (
    <ScrollScreen
      title={t('responses.response')}
      actions={[
        {
          icon: 'trash-outline',
          label: t('common:delete'),
          onPress: () => deleteResponse(response),
        },
      ]}
      footer={
        <Button
          isExpanded
          icon="create-outline"
          label={t('common:edit')}
          isDisabled={form.fields.length === 0}
          onPress={() =>
            navigation.navigate('FormResponseEditor', route.params)
          }
        />
      }
    >
      <SettingsGroup title={formatTimestamp(response.createdAt)}>
        {listReportedFields(form, [response]).map(field => {
          const answer = response.values[field.id];
          return (
            <Column key={field.id} gap={2} style={styles.answer}>
              <AppText variant="caption" color="textMuted">
                {field.label}
              </AppText>
              {answer === undefined ? (
                <AppText color="textMuted">{t('responses.noAnswer')}</AppText>
              ) : (
                <AppText selectable>{formatAnswer(field, answer)}</AppText>
              )}
            </Column>
          );
        })}
      </SettingsGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  answer: { paddingVertical: 12, paddingHorizontal: GUTTER },
});
