import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ProgressBar } from './ProgressBar';
import { Column, Row } from './Stack';

interface ContinueCardProps {
  /** The course or book. */
  sourceTitle: string;
  /** The lesson or chapter. */
  title: string;
  /** Between 0 and 1. */
  progress: number;
  onPress(): void;
}

export function ContinueCard({
  sourceTitle,
  title,
  progress,
  onPress,
}: ContinueCardProps): ReactNode {
  const { t } = useTranslation();
  const caption = `${t('continue')} · ${sourceTitle}`;
  return (
    <Card aria-label={`${caption}, ${title}`} onPress={onPress}>
      <Row gap={12}>
        <IconTile icon="play" tone="learning" />
        <Column isExpanded gap={6}>
          <Column>
            <AppText variant="metadata" color="textMuted" numberOfLines={1}>
              {caption}
            </AppText>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {title}
            </AppText>
          </Column>
          <ProgressBar progress={progress} label={sourceTitle} />
        </Column>
      </Row>
    </Card>
  );
}
