import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DirectionalText } from '../../../components/DirectionalText';
import { SectionHeading } from '../../../components/SectionHeading';
import { Sheet } from '../../../components/Sheet';
import { formatTimestamp } from '../../../i18n/formatters';
import { getLanguageName } from '../languageNames';
import { getLanguageDirection } from '../languages';
import type { TranslationLog } from '../schemas';
import { getTextSize } from './textSize';
import { TranslationCard } from './TranslationCard';

interface TranslationSheetProps {
  log: TranslationLog;
  onDelete(): void;
  onClose(): void;
}

/** One translation of the history in full. */
export function TranslationSheet({
  log,
  onDelete,
  onClose,
}: TranslationSheetProps): ReactNode {
  const { t } = useTranslation();

  function handleDelete(): void {
    onClose();
    onDelete();
  }

  return (
    <Sheet title={formatTimestamp(log.createdAt)} onClose={onClose}>
      <Card>
        <SectionHeading title={getLanguageName(log.sourceLang)} />
        <DirectionalText
          selectable
          direction={getLanguageDirection(log.sourceLang)}
          style={getTextSize(log.input)}
        >
          {log.input}
        </DirectionalText>
      </Card>
      <TranslationCard translation={log} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('delete')}
        onPress={handleDelete}
      />
    </Sheet>
  );
}
