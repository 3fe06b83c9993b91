import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet';
import { useCopyText } from '../../../hooks/useCopyText';
import type { PdfDoc } from '../schemas';

interface PdfMenuSheetProps {
  pdf: PdfDoc;
  onShare(): void;
  onRename(): void;
  onDelete(): void;
  onClose(): void;
}

export function PdfMenuSheet({
  pdf,
  onShare,
  onRename,
  onDelete,
  onClose,
}: PdfMenuSheetProps): ReactNode {
  const { t } = useTranslation(['webToPdf', 'common']);
  const copyText = useCopyText();
  return (
    <OptionSheet
      title={pdf.title}
      options={[
        { label: t('common:share'), icon: 'share-outline', onPress: onShare },
        {
          label: t('common:rename'),
          icon: 'pencil-outline',
          onPress: onRename,
        },
        {
          label: t('saved.copyAddress'),
          icon: 'link-outline',
          onPress: () => copyText(pdf.sourceUrl),
        },
        {
          label: t('common:delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
      onClose={onClose}
    />
  );
}
