import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Stack';

interface LinkCardProps {
  icon: IconName;
  caption: string;
  title: string;
  onPress(): void;
}

export function LinkCard({
  icon,
  caption,
  title,
  onPress,
}: LinkCardProps): ReactNode {
  return (
    <Card aria-label={`${caption}, ${title}`} onPress={onPress}>
      <Row gap={12}>
        <IconTile icon={icon} tone="learning" />
        <Column isExpanded>
          <AppText variant="metadata" color="textMuted">
            {caption}
          </AppText>
          <AppText variant="bodyStrong">{title}</AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}
