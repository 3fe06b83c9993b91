import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

/** An inline explanation, warning or error. */
export function Notice({
  message,
  tone = 'neutral',
  icon = tone === 'danger'
    ? 'alert-circle-outline'
    : 'information-circle-outline',
  action,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row
      gap={10}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <AppText
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="supporting"
        color={tone === 'neutral' ? 'textSecondary' : foreground}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <Button size="small" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: RADIUS.card },
  message: { flex: 1 },
});
