import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { useInputAppearance } from '../../../components/useInputAppearance';
import { useLayoutDirection } from '../../../i18n/useLayoutDirection';
import { MIN_TARGET_SIZE } from '../../../theme/layout';
import { countCharacters, MAX_INPUT_LENGTH } from '../draft';
import { getInputDirection } from '../languages';
import type { Draft } from '../schemas';
import { getTextSize } from './textSize';

interface InputCardProps {
  draft: Draft;
  onInputChange(input: string): void;
}

export function InputCard({
  draft: { input, sourceLang },
  onInputChange,
}: InputCardProps): ReactNode {
  const { t } = useTranslation(['translate', 'common']);
  const layoutDirection = useLayoutDirection();
  const direction =
    input === '' ? layoutDirection : getInputDirection(input, sourceLang);
  const inputAppearance = useInputAppearance([
    styles.input,
    styles[direction],
    getTextSize(input),
  ]);
  const length = countCharacters(input);
  const maxLength = MAX_INPUT_LENGTH;
  const error =
    length > maxLength
      ? t('common:errors.tooLong', {
          maxLength,
          excessLength: length - maxLength,
        })
      : undefined;
  return (
    <Field isLabelHidden label={t('input.label')} error={error}>
      <Card style={styles.card}>
        <TextInput
          {...inputAppearance}
          multiline
          aria-label={t('input.label')}
          placeholder={t('input.placeholder')}
          value={input}
          onChangeText={onInputChange}
        />
        <Row style={styles.footer}>
          <AppText variant="metadata" color={error ? 'danger' : 'textMuted'}>
            {t('input.counter', { length, maxLength })}
          </AppText>
          {input !== '' && (
            <IconButton
              icon="close-circle"
              color="textMuted"
              label={t('input.clear')}
              onPress={() => onInputChange('')}
            />
          )}
        </Row>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  input: {
    minHeight: 90,
    maxHeight: 168,
    marginTop: 14,
    paddingTop: 0,
    paddingBottom: 0,
    paddingHorizontal: 14,
    verticalAlign: 'top',
  },
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
  footer: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'space-between',
    paddingStart: 14,
    paddingEnd: 2,
  },
});
