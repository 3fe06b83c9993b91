import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Stack';
import { useScreenLayout } from '../../../hooks/useScreenLayout';

// Sent as messages, so they are in English in every interface language.
const OPENING_MESSAGES = [
  'I had a long day',
  'Help me study',
  'Tell me a joke',
  "I can't sleep",
  'What can you do?',
];

export function ChatGreeting({
  onSelect,
}: {
  onSelect(text: string): void;
}): ReactNode {
  const { t } = useTranslation('chat');
  const { contentPadding } = useScreenLayout(28);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}
    >
      <AppText variant="heading" isCentered>
        {t('greeting.title')}
      </AppText>
      <AppText variant="supporting" color="textMuted" isCentered>
        {t('greeting.description')}
      </AppText>
      <Row isWrapping style={styles.suggestions}>
        {OPENING_MESSAGES.map(text => (
          <Chip key={text} label={text} onPress={() => onSelect(text)} />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  suggestions: { justifyContent: 'center', columnGap: 8, marginTop: 12 },
});
