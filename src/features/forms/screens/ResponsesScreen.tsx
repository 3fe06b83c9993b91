import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RouteProps } from '../../../navigation/routes';
import {
  useAppStore,
  useLoadState,
  useStores,
} from '../../../storage/StoresContext';
import { GUTTER } from '../../../theme/layout';
import { FieldSummaryCard } from '../components/FieldSummaryCard';
import { ResponseRow } from '../components/ResponseRow';
import { exportResponses } from '../exportResponses';
import { useStoredForm } from '../hooks/useRecords';
import { getResponseStoreFactory } from '../responseStore';
import type { FormField, FormResponse } from '../schemas';

export function ResponsesScreen({
  route,
  navigation,
}: RouteProps<'FormResponses'>): ReactNode {
  const { t } = useTranslation('forms');
  const { formId } = route.params;
  const stores = useStores();
  const form = useStoredForm(formId);
  const loadState = useLoadState(getResponseStoreFactory(formId));
  const responses = useAppStore(
    getResponseStoreFactory(formId),
    state => state.responses,
  );
  const [view, setView] = useState<'list' | 'summary'>('list');
  const exportAction = useAsyncAction(exportResponses);
  if (!form) {
    return null;
  }

  if (responses.length === 0) {
    return (
      <Screen title={t('responses.title')} loadState={loadState}>
        <EmptyState
          icon="file-tray-outline"
          title={t('responses.emptyTitle')}
          description={t('responses.emptyDescription')}
          action={{
            label: t('editor.fill'),
            isDisabled: form.fields.length === 0,
            onPress: () => navigation.navigate('FormFill', { formId }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('responses.title')}
      loadState={loadState}
      footer={
        <Button
          isExpanded
          icon="share-outline"
          label={t('responses.exportCsv')}
          isBusy={exportAction.isPending}
          onPress={() => exportAction.run(stores, form)}
        />
      }
    >
      <ScreenList<FormResponse | FormField>
        key={view}
        data={view === 'list' ? responses : form.fields}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'values' in item ? (
            <ResponseRow form={form} response={item} />
          ) : (
            <View style={styles.section}>
              <FieldSummaryCard field={item} responses={responses} />
            </View>
          )
        }
        ListHeaderComponent={
          <View style={styles.section}>
            <SegmentedControl<typeof view>
              label={t('responses.title')}
              segments={[
                {
                  value: 'list',
                  label: t('responses.all', { total: responses.length }),
                },
                { value: 'summary', label: t('summary.title') },
              ]}
              selectedValue={view}
              onChange={setView}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: GUTTER, paddingBottom: 12 },
});
