import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

/** Sent as they are, so that the operator reads every report in one language. */
const REPORT_REASONS = [
  'spam',
  'harassment',
  'inappropriate',
  'privacy',
  'other',
] as const;

interface ReportSheetProps {
  title: string;
  onReport(reason: string): Promise<void>;
  onClose(): void;
}

export function ReportSheet({
  title,
  onReport,
  onClose,
}: ReportSheetProps): ReactNode {
  const { t } = useTranslation('members');
  const { showToast } = useToast();
  const reportAction = useAsyncAction(async (reason: string) => {
    await onReport(reason);
    showToast(t('report.done'));
  });
  return (
    <OptionSheet
      title={title}
      description={t('report.description')}
      options={REPORT_REASONS.map(reason => ({
        label: t(`report.reasons.${reason}`),
        onPress: () => reportAction.run(reason),
      }))}
      onClose={onClose}
    />
  );
}
