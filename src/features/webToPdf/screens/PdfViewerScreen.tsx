import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { Column } from '../../../components/Stack';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import type { RouteProps } from '../../../navigation/routes';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import { PdfViewer } from '../components/PdfViewer';
import { createPdfStore } from '../pdfStore';
import { usePdfActions } from '../usePdfActions';

export function PdfViewerScreen({
  navigation,
  route,
}: RouteProps<'WebToPdfViewer'>): ReactNode {
  const { t } = useTranslation(['webToPdf', 'common']);
  const { paddingTop } = useScreenLayout().contentPadding;
  const loadState = useLoadState(createPdfStore);
  const pdf = useAppStore(createPdfStore, state =>
    state.records.find(({ id }) => id === route.params.pdfId),
  );
  const pdfActions = usePdfActions(navigation.goBack);
  return (
    <Screen
      title={pdf?.title ?? t('title')}
      loadState={loadState}
      avoidsKeyboard={false}
      actions={
        pdf && [
          {
            icon: 'share-outline',
            label: t('common:share'),
            onPress: () => pdfActions.sharePdf(pdf),
          },
          {
            icon: 'ellipsis-horizontal',
            label: t('common:moreOptions'),
            onPress: () => pdfActions.openMenu(pdf),
          },
        ]
      }
    >
      <Column isExpanded style={{ paddingTop }}>
        {pdf && <PdfViewer pdf={pdf} />}
      </Column>
      {pdfActions.sheets}
    </Screen>
  );
}
