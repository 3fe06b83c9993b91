import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useCopyText } from '../hooks/useCopyText';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useServices } from '../services/ServicesContext';
import type { Colors } from '../theme/colors';
import { FLOATING_CONTROL_SIZE } from '../theme/layout';
import { getFloatingSurface } from '../theme/shadows';
import { useStyles } from '../theme/useStyles';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Column } from './Stack';
import { useInputAppearance } from './useInputAppearance';

interface ComposerProps {
  /** The input's accessible name and placeholder. */
  label: string;
  maxLength: number;
  /** Receives the trimmed text. The input keeps its text when this rejects. */
  onSend(text: string): Promise<void>;
  onHeightChange?(height: number): void;
  /** Set when nothing more can be sent. Typed text then stays under this message, with Copy, and an empty composer is hidden. */
  closedMessage?: string;
  /** A control at the start of the pill, such as an attachment button. */
  startControl?: ReactNode;
  /** Shown above the pill. */
  children?: ReactNode;
}

export function Composer({
  label,
  maxLength,
  onSend,
  onHeightChange,
  closedMessage,
  startControl,
  children,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles(createStyles);
  const inputAppearance = useInputAppearance(styles.input);
  const copyText = useCopyText();
  const [text, setText] = useState('');
  const excessLength = text.trim().length - maxLength;
  useDiscardGuard(text.trim() !== '');

  const sendAction = useAsyncAction(async () => {
    haptics.triggerLightImpact();
    await onSend(text.trim());
    // Keeps the characters typed while `onSend` was pending.
    setText(currentText => currentText.replace(text, ''));
  });

  if (closedMessage && text.trim() === '') {
    return null;
  }
  return (
    <Column
      isExpanded
      gap={6}
      onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
    >
      {closedMessage ? <Notice tone="web" message={closedMessage} /> : children}
      {excessLength > 0 && (
        <Notice
          tone="danger"
          message={t('errors.tooLong', { maxLength, excessLength })}
        />
      )}
      <View style={styles.pill}>
        {startControl}
        <TextInput
          {...inputAppearance}
          multiline
          aria-label={label}
          placeholder={label}
          value={text}
          onChangeText={setText}
        />
        {closedMessage ? (
          <IconButton
            icon="copy-outline"
            label={t('copy')}
            variant="primary"
            onPress={() => copyText(text)}
          />
        ) : (
          <IconButton
            icon="arrow-up"
            label={t('send')}
            variant="primary"
            isDisabled={text.trim() === '' || excessLength > 0}
            onPress={sendAction.run}
          />
        )}
      </View>
    </Column>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    pill: {
      ...getFloatingSurface(colors),
      flexDirection: 'row',
      alignItems: 'flex-end',
      padding: 4,
      borderRadius: FLOATING_CONTROL_SIZE / 2,
    },
    input: {
      flex: 1,
      minHeight: 44,
      maxHeight: 132,
      paddingTop: 12,
      paddingBottom: 12,
      paddingHorizontal: 14,
    },
  });
}
