import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { OptionRow } from '../../../components/OptionRow';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppStore } from '../../../storage/StoresContext';
import { createId } from '../../../utils/createId';
import { parseDecimal } from '../../../utils/parseDecimal';
import { getQuestionStoreFactory } from '../questionStore';
import type { Question } from '../schemas';

interface QuestionMenuProps {
  testId: string;
  question: Question;
  onDuplicated(copyId: string): void;
  onDeleted(): void;
  onClose(): void;
}

export function QuestionMenu({
  testId,
  question,
  onDuplicated,
  onDeleted,
  onClose,
}: QuestionMenuProps): ReactNode {
  const { t } = useTranslation(['cbt', 'common']);
  const { showToast } = useToast();
  const { questions, insertQuestions, moveQuestion, deleteQuestion } =
    useAppStore(getQuestionStoreFactory(testId), state => state);
  const [isMoving, setIsMoving] = useState(false);
  const index = questions.indexOf(question);
  const title = t('question.title', { number: index + 1 });

  const duplicateAction = useAsyncAction(async () => {
    const copy = { ...question, id: createId() };
    await insertQuestions([copy], index + 1);
    onDuplicated(copy.id);
    showToast(t('question.duplicated'));
  });

  const deleteAction = useAsyncAction(async () => {
    await deleteQuestion(question.id);
    onDeleted();
    showToast(t('question.deleted'), {
      onUndo: () => insertQuestions([question], index),
    });
  });

  if (isMoving) {
    const rangeHint = t('question.positionHint', { limit: questions.length });
    return (
      <TextPromptSheet
        title={title}
        field={{
          label: t('question.position'),
          hint: rangeHint,
          inputMode: 'numeric',
        }}
        schema={z
          .string()
          .refine(text => questions[parseIndex(text)] !== undefined, rangeHint)}
        submitLabel={t('question.move')}
        onSubmit={text => moveQuestion(index, parseIndex(text))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap={8}>
        <OptionRow
          icon="copy-outline"
          label={t('common:duplicate')}
          onPress={duplicateAction.run}
        />
        <OptionRow
          icon="swap-vertical-outline"
          label={t('question.moveTo')}
          isDisabled={questions.length === 1}
          onPress={() => setIsMoving(true)}
        />
        <OptionRow
          isDestructive
          icon="trash-outline"
          label={t('common:delete')}
          onPress={deleteAction.run}
        />
      </Column>
    </Sheet>
  );
}

/** Converts a one-based position, as typed, to an index. Returns -1 when it is not a number. */
function parseIndex(positionText: string): number {
  return (parseDecimal(positionText) ?? 0) - 1;
}
