import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatByteCount, formatRelativeDay } from '../../../i18n/formatters';
import type { PdfDoc } from '../schemas';
import { getSiteName } from '../siteName';
import type { PdfActions } from '../usePdfActions';

interface PdfRowProps {
  pdf: PdfDoc;
  actions: PdfActions;
}

export function PdfRow({ pdf, actions }: PdfRowProps): ReactNode {
  const { t } = useTranslation(['webToPdf', 'common']);
  const navigation = useAppNavigation();
  const details = [
    t('saved.pageCount', { count: pdf.pages }),
    formatByteCount(pdf.byteCount),
    formatRelativeDay(new Date(pdf.createdAt)),
  ];
  return (
    <ListRow
      title={pdf.title}
      subtitle={getSiteName(pdf.sourceUrl)}
      detail={details.join(' · ')}
      startContent={<IconTile icon="document-text-outline" tone="web" />}
      endControl={
        <IconButton
          icon="ellipsis-horizontal"
          color="textMuted"
          label={t('saved.options', { title: pdf.title })}
          onPress={() => actions.openMenu(pdf)}
        />
      }
      swipeActions={[
        {
          label: t('common:delete'),
          icon: 'trash-outline',
          color: 'danger',
          onPress: () => actions.deletePdf(pdf),
        },
      ]}
      onPress={() => navigation.navigate('WebToPdfViewer', { pdfId: pdf.id })}
    />
  );
}
