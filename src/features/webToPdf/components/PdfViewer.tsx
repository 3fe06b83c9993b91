import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { useConfirm } from '../../../components/useConfirm';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAutosave } from '../../../hooks/useAutosave';
import { useServices } from '../../../services/ServicesContext';
import { useAppStore, useStores } from '../../../storage/StoresContext';
import type { Colors } from '../../../theme/colors';
import { useStyles } from '../../../theme/useStyles';
import { isWebAddress } from '../../../utils/webAddress';
import { createPdfStore } from '../pdfStore';
import type { PdfDoc } from '../schemas';
import { getSiteName } from '../siteName';
import { MAX_ZOOM, MIN_ZOOM, ViewerControls } from './ViewerControls';

/** Shows the pages of `pdf` above their controls, and stores the page being read. */
export function PdfViewer({ pdf }: { pdf: PdfDoc }): ReactNode {
  const { t } = useTranslation(['webToPdf', 'common']);
  const styles = useStyles(createStyles);
  const { PdfView } = useServices();
  const { storedFiles } = useStores();
  const { scheduleSave } = useAutosave();
  const openLink = useOpenLink();
  const updatePdf = useAppStore(createPdfStore, state => state.updatePdf);
  const [pageNumber, setPageNumber] = useState(pdf.lastPageNumber);
  // A new `key` mounts the view again, at `initialPageNumber`.
  const [view, setView] = useState({ key: 0, initialPageNumber: pageNumber });
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [hasFailed, setHasFailed] = useState(false);

  function handlePageChange(lastPageNumber: number): void {
    if (lastPageNumber !== pageNumber) {
      setPageNumber(lastPageNumber);
      scheduleSave(() => updatePdf(pdf.id, { lastPageNumber }));
    }
  }

  function openPage(initialPageNumber: number): void {
    setHasFailed(false);
    setView({ key: view.key + 1, initialPageNumber });
    handlePageChange(initialPageNumber);
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('viewer.failedTitle')}
        description={t('viewer.failedDescription')}
        action={{
          label: t('common:retry'),
          onPress: () => openPage(pageNumber),
        }}
      />
    );
  }
  return (
    <>
      <View style={styles.pages}>
        <PdfView
          key={view.key}
          path={storedFiles.getPath(pdf.fileUri)}
          accessibilityLabel={pdf.title}
          initialPageNumber={view.initialPageNumber}
          zoom={zoom}
          maxZoom={MAX_ZOOM}
          onPageChange={handlePageChange}
          onLinkPress={openLink}
          onError={() => setHasFailed(true)}
        />
      </View>
      <ViewerControls
        pageNumber={pageNumber}
        pageCount={pdf.pages}
        zoom={zoom}
        onPageRequest={openPage}
        onZoomChange={setZoom}
      />
    </>
  );
}

/** Returns a function that opens a web link after asking, because scrolling often touches one. */
function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('webToPdf');
  const { links } = useServices();
  const confirm = useConfirm();
  return useAsyncAction(async (url: string) => {
    if (!isWebAddress(url)) {
      return;
    }
    const isConfirmed = await confirm({
      title: t('link.title'),
      message: t('link.message', { siteName: getSiteName(url) }),
      confirmLabel: t('link.confirm'),
    });
    if (isConfirmed) {
      await links.openUrl(url);
    }
  }).run;
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    pages: {
      flex: 1,
      overflow: 'hidden',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.softFill,
    },
  });
}
