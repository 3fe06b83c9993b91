import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { openReader } from '../openReader';
import type { Shortcut } from '../search/shortcuts';
import { Excerpt } from './Excerpt';

export function ShortcutCard({
  location,
  title,
  subtitle,
}: Shortcut): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => openReader(navigation, location)}>
      <Row gap={12}>
        <Column isExpanded gap={2}>
          <AppText variant="bodyStrong" color="learning">
            {title}
          </AppText>
          <Excerpt numberOfLines={5}>{subtitle}</Excerpt>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}
