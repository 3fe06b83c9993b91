import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { Column, Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { MIN_TARGET_SIZE } from '../../../theme/layout';
import { adjustCorrectIndex, getOptionLetter } from '../questions';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT, type Question } from '../schemas';
import { OptionLetter } from './OptionLetter';

export function OptionFields({
  control,
}: {
  control: Control<Question>;
}): ReactNode {
  const { t } = useTranslation('cbt');
  const { value: options, onChange: setOptions } = useController({
    control,
    name: 'options',
  }).field;
  const { value: correctIndex, onChange: setCorrectIndex } = useController({
    control,
    name: 'correctIndex',
  }).field;
  const [isAskingForCorrect, setIsAskingForCorrect] = useState(false);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function addOption(): void {
    setAddedIndex(options.length);
    setOptions([...options, '']);
  }

  function changeOption(changedIndex: number, text: string): void {
    setOptions(
      options.map((option, index) => (index === changedIndex ? text : option)),
    );
  }

  function deleteOption(removedIndex: number): void {
    setOptions(options.filter((_, index) => index !== removedIndex));
    setCorrectIndex(adjustCorrectIndex(correctIndex, removedIndex));
    setIsAskingForCorrect(removedIndex === correctIndex);
  }

  return (
    <Column gap={8}>
      <Column>
        <AppText variant="label" color="textSecondary">
          {t('question.options')}
        </AppText>
        <AppText
          variant="caption"
          color={correctIndex === null ? 'textMuted' : 'success'}
        >
          {correctIndex === null
            ? t('question.optionsHint')
            : t('question.isCorrect', {
                letter: getOptionLetter(correctIndex),
              })}
        </AppText>
      </Column>
      {options.map((option, index) => {
        const letter = getOptionLetter(index);
        const isCorrect = index === correctIndex;
        return (
          <Row key={index}>
            <Touchable
              role="radio"
              aria-label={t('question.isCorrect', { letter })}
              aria-checked={isCorrect}
              onPress={() => setCorrectIndex(index)}
              style={styles.letterTarget}
            >
              <OptionLetter
                index={index}
                fillColor={isCorrect ? 'success' : undefined}
              />
            </Touchable>
            <Column isExpanded>
              <TextField
                isLabelHidden
                multiline
                submitBehavior="blurAndSubmit"
                style={styles.input}
                label={t('question.option', { letter })}
                placeholder={t('question.option', { letter })}
                autoFocus={index === addedIndex}
                value={option}
                onChangeText={text => changeOption(index, text)}
              />
            </Column>
            {options.length > MIN_OPTION_COUNT && (
              <IconButton
                icon="close"
                color="textMuted"
                label={t('question.deleteOption', { letter })}
                onPress={() => deleteOption(index)}
              />
            )}
          </Row>
        );
      })}
      {options.length < MAX_OPTION_COUNT && (
        <Row style={styles.addRow}>
          <Chip
            icon="add"
            label={t('question.addOption')}
            onPress={addOption}
          />
        </Row>
      )}
      {isAskingForCorrect && (
        <OptionSheet
          title={t('question.chooseCorrect')}
          description={t('question.correctDeleted')}
          options={options.map((option, index) => ({
            label: `${getOptionLetter(index)}. ${option}`,
            onPress: () => setCorrectIndex(index),
          }))}
          onClose={() => setIsAskingForCorrect(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  letterTarget: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  input: { minHeight: 48 },
  addRow: { marginStart: MIN_TARGET_SIZE },
});
