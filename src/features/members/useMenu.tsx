import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconButtonProps } from '../../components/IconButton';
import type { Option } from '../../components/OptionRow';
import { OptionSheet } from '../../components/OptionSheet';
import { ReportSheet } from './components/ReportSheet';

interface Menu {
  title: string;
  options: Option[];
  /** Adds an option that asks for a reason and sends a report. */
  report?: { label: string; onReport(reason: string): Promise<void> };
}

export interface MenuControls {
  menuButton: IconButtonProps;
  /** The open sheet, for the caller to render. */
  menuSheet: ReactNode;
}

export function useMenu(menu: Menu | null): MenuControls {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const report = menu?.report;
  const reportOptions: Option[] = report
    ? [
        {
          icon: 'flag-outline',
          label: report.label,
          onPress: () => setIsReportOpen(true),
        },
      ]
    : [];
  return {
    menuButton: {
      icon: 'ellipsis-horizontal',
      label: t('moreOptions'),
      onPress: () => setIsMenuOpen(true),
    },
    menuSheet: (
      <>
        {isMenuOpen && menu && (
          <OptionSheet
            title={menu.title}
            options={[...menu.options, ...reportOptions]}
            onClose={() => setIsMenuOpen(false)}
          />
        )}
        {isReportOpen && report && (
          <ReportSheet
            title={report.label}
            onReport={report.onReport}
            onClose={() => setIsReportOpen(false)}
          />
        )}
      </>
    ),
  };
}
