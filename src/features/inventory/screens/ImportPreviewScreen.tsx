import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { SectionHeading } from '../../../components/SectionHeading';
import { Column } from '../../../components/Stack';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RouteProps } from '../../../navigation/routes';
import { useAppStore } from '../../../storage/StoresContext';
import { GUTTER } from '../../../theme/layout';
import { ImportOptions } from '../components/ImportOptions';
import { ImportRow } from '../components/ImportRow';
import { ImportSummaryCard } from '../components/ImportSummaryCard';
import { listDrafts } from '../import/importPlan';
import { useImportPreview } from '../import/useImportPreview';
import { createInventoryStore } from '../inventoryStore';

/** The rows that most need checking come first. */
const SECTION_ORDER = ['rejected', 'updated', 'added'] as const;

export function ImportPreviewScreen({
  navigation,
  route,
}: RouteProps<'InventoryImportPreview'>): ReactNode {
  const { t } = useTranslation('inventory');
  const { showToast } = useToast();
  const saveItems = useAppStore(createInventoryStore, state => state.saveItems);
  const { table } = route.params;
  const preview = useImportPreview(table);
  const { plan } = preview;
  const drafts = listDrafts(plan);
  const entries = SECTION_ORDER.filter(
    outcome => plan[outcome].length > 0,
  ).flatMap(outcome => [outcome, ...plan[outcome]]);

  const importAction = useAsyncAction(async () => {
    await saveItems(drafts);
    showToast(t('import.imported', { count: drafts.length }));
    if (navigation.isFocused()) {
      navigation.popTo('Inventory');
    }
  });

  return (
    <Screen
      title={t('import.previewTitle')}
      footer={
        <Button
          isExpanded
          label={
            drafts.length === 0
              ? t('import.nothingToImport')
              : t('import.submit', { count: drafts.length })
          }
          isDisabled={drafts.length === 0}
          isBusy={importAction.isPending}
          onPress={importAction.run}
        />
      }
    >
      <ScreenList
        data={entries}
        keyExtractor={entry =>
          typeof entry === 'string' ? entry : String(entry.rowNumber)
        }
        getItemType={entry => typeof entry}
        ListHeaderComponent={
          <Column gap={12} style={styles.header}>
            <ImportSummaryCard table={table} plan={plan} />
            <ImportOptions preview={preview} />
          </Column>
        }
        renderItem={({ item: entry }) =>
          typeof entry === 'string' ? (
            <SectionHeading
              isInList
              title={t(`import.outcomes.${entry}`)}
              color={entry === 'rejected' ? 'danger' : 'textMuted'}
            />
          ) : (
            <ImportRow row={entry} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: GUTTER } });
