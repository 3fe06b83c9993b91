import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HEADER_MAX_FONT_SCALE } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { formatDuration } from '../formatters';
import { useCountdown } from '../hooks/useCountdown';
import type { Session } from '../schemas';

const WARNING_THRESHOLD_SECONDS = 60;

interface CountdownProps {
  session: Session;
  onExpire(): void;
}

export function Countdown({ session, onExpire }: CountdownProps): ReactNode {
  const { t } = useTranslation('cbt');
  const remainingSeconds = useCountdown(session, onExpire);
  const time = formatDuration(remainingSeconds);
  const color =
    remainingSeconds < WARNING_THRESHOLD_SECONDS ? 'danger' : 'text';
  return (
    <Row
      accessible
      role="timer"
      aria-label={t('session.timeLeft', { time })}
      gap={4}
      style={styles.row}
    >
      <Icon name="timer-outline" size={18} color={color} />
      <AppText
        variant="subheading"
        color={color}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.time}
      >
        {time}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12 },
  time: { fontVariant: ['tabular-nums'] },
});
