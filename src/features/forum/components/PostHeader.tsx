import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatTimestamp } from '../../../i18n/formatters';
import { MIN_TARGET_SIZE } from '../../../theme/layout';
import { Avatar, useMember, type MemberSummary } from '../../members';
import type { ForumReply, ForumTopic } from '../schemas';
import { usePostMenu } from '../usePostMenu';

interface PostHeaderProps {
  post: ForumTopic | ForumReply;
  author: MemberSummary;
}

/** A post's author, who opens as a profile, its time and its menu. */
export function PostHeader({ post, author }: PostHeaderProps): ReactNode {
  const { t } = useTranslation(['forum', 'members']);
  const navigation = useAppNavigation();
  const isOwn = useMember().id === author.id;
  const { menuButton, menuSheet } = usePostMenu(post);

  function openProfile(): void {
    if (isOwn) {
      navigation.navigate('MemberAccount');
    } else {
      navigation.navigate('MemberProfile', { memberId: author.id });
    }
  }

  return (
    <Row style={styles.header}>
      <Touchable onPress={openProfile} style={styles.author}>
        <Avatar member={author} />
        <Column isExpanded>
          <Row isWrapping style={styles.name}>
            <AppText variant="subheading">{author.nickname}</AppText>
            {author.role === 'instructor' && (
              <Badge tone="community" label={t('members:roles.instructor')} />
            )}
          </Row>
          <AppText variant="metadata" color="textMuted">
            {formatTimestamp(post.createdAt)}
          </AppText>
        </Column>
      </Touchable>
      <IconButton
        {...menuButton}
        color="textMuted"
        label={t('postOptions', { nickname: author.nickname })}
      />
      {menuSheet}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginEnd: -10 },
  author: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  name: { columnGap: 6 },
});
