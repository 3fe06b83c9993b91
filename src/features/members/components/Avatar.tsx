import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { TONES } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import type { MemberSummary } from '../schemas';

const AVATAR_TONES = ['community', 'learning', 'work', 'web'] as const;
const SIZES = {
  small: { diameter: 40, variant: 'bodyStrong' },
  large: { diameter: 64, variant: 'heading' },
} as const;

interface AvatarProps {
  /** Null for the author of a deleted topic. */
  member: MemberSummary | null;
  size?: keyof typeof SIZES;
}

/** A member's initial, on a colour that the member's ID selects. */
export function Avatar({ member, size = 'small' }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const { diameter, variant } = SIZES[size];
  const tone =
    member &&
    AVATAR_TONES[parseInt(member.id.slice(-1), 16) % AVATAR_TONES.length];
  const { foreground, background } = TONES[tone ?? 'neutral'];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          backgroundColor: colors[background],
        },
      ]}
    >
      {member ? (
        <AppText variant={variant} color={foreground} allowFontScaling={false}>
          {[...member.nickname][0]?.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person-outline" size={18} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
