import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HEADER_MAX_FONT_SCALE } from '../../../components/Header';
import { Column } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { MIN_TARGET_SIZE } from '../../../theme/layout';
import { Avatar, type MemberSummary } from '../../members';

/** The other member in a thread's header, who opens as a profile. */
export function ThreadTitle({ member }: { member: MemberSummary }): ReactNode {
  const { t } = useTranslation('members');
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('MemberProfile', { memberId: member.id })
      }
      style={styles.title}
    >
      <Avatar member={member} />
      <Column isExpanded>
        <AppText
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {member.nickname}
        </AppText>
        <AppText
          variant="metadata"
          color="textMuted"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {t(`roles.${member.role}`)}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
