import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { formatDate } from '../../../i18n/formatters';
import type { Member } from '../schemas';
import { Avatar } from './Avatar';

export function ProfileCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('members');
  const { nickname, role, subjects, bio, createdAt } = member;
  return (
    <Card style={styles.card}>
      <Row gap={14}>
        <Avatar member={member} size="large" />
        <Column isExpanded>
          <AppText role="heading" variant="heading">
            {nickname}
          </AppText>
          {role !== 'none' && (
            <AppText variant="label" color="community">
              {t(`roles.${role}`)}
            </AppText>
          )}
          <AppText variant="caption" color="textMuted">
            {t('profile.joined', { date: formatDate(new Date(createdAt)) })}
          </AppText>
        </Column>
      </Row>
      {bio !== '' && (
        <AppText selectable color="textSecondary">
          {bio}
        </AppText>
      )}
      {role === 'instructor' && subjects.length > 0 && (
        <Row isWrapping gap={6}>
          {subjects.map(subject => (
            <Badge key={subject} label={subject} tone="community" />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 14, padding: 18 } });
