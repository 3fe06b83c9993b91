import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useToast } from '../../../components/ToastProvider';
import { useConfirmDiscard } from '../../../components/useConfirmDiscard';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAutosave } from '../../../hooks/useAutosave';
import { useBackButton } from '../../../hooks/useBackButton';
import { useFormChanges } from '../../../hooks/useFormChanges';
import type { RouteProps } from '../../../navigation/routes';
import { useAppStore } from '../../../storage/StoresContext';
import { createId } from '../../../utils/createId';
import { OptionFields } from '../components/OptionFields';
import { QuestionMenu } from '../components/QuestionMenu';
import { assertQuestionCount, createBlankQuestion } from '../questions';
import { getQuestionStoreFactory } from '../questionStore';

export function QuestionScreen(props: RouteProps<'CbtQuestion'>): ReactNode {
  return <QuestionEditor key={props.route.params.questionId} {...props} />;
}

/** A new question is stored at its first change, so one that is left blank adds nothing. */
function QuestionEditor({
  route,
  navigation,
}: RouteProps<'CbtQuestion'>): ReactNode {
  const { t } = useTranslation(['cbt', 'common']);
  const { testId, questionId } = route.params;
  const { showError } = useToast();
  const confirmDiscard = useConfirmDiscard();
  const { scheduleSave, flushSave } = useAutosave();
  const { questions, saveQuestion } = useAppStore(
    getQuestionStoreFactory(testId),
    state => state,
  );
  const storedQuestion = questions.find(({ id }) => id === questionId);
  const index = storedQuestion
    ? questions.indexOf(storedQuestion)
    : questions.length;
  const nextQuestion = questions[index + 1];
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const form = useForm({
    defaultValues: storedQuestion ?? createBlankQuestion(questionId),
  });
  useFormChanges(form, question => scheduleSave(() => saveQuestion(question)));

  const closeAction = useAsyncAction(async () => {
    try {
      await flushSave();
    } catch (error) {
      showError(error);
      if (!(await confirmDiscard())) {
        return;
      }
    }
    navigation.goBack();
  });
  useBackButton(closeAction.run);

  const nextAction = useAsyncAction(async () => {
    await flushSave();
    assertQuestionCount(index + 2);
    navigation.setParams({ questionId: nextQuestion?.id ?? createId() });
  });

  // The menu acts on the stored question, and a later autosave would undo its Delete.
  const menuAction = useAsyncAction(async () => {
    await flushSave();
    setIsMenuOpen(true);
  });

  return (
    <ScrollScreen
      title={t('question.title', { number: index + 1 })}
      startAction={{
        icon: 'chevron-back',
        label: t('common:back'),
        onPress: closeAction.run,
      }}
      actions={[
        {
          icon: 'ellipsis-horizontal',
          label: t('common:moreOptions'),
          isDisabled: !storedQuestion,
          onPress: menuAction.run,
        },
      ]}
      footer={
        <>
          <Button
            isExpanded
            variant="secondary"
            label={t(nextQuestion ? 'question.next' : 'question.addAnother')}
            onPress={nextAction.run}
          />
          <Button
            isExpanded
            label={t('common:done')}
            onPress={closeAction.run}
          />
        </>
      }
    >
      <FormTextField
        multiline
        control={form.control}
        name="prompt"
        label={t('question.prompt')}
        autoFocus={!storedQuestion}
      />
      <OptionFields control={form.control} />
      <FormTextField
        multiline
        control={form.control}
        name="explanation"
        label={t('question.explanation')}
        hint={t('question.explanationHint')}
      />
      {isMenuOpen && storedQuestion && (
        <QuestionMenu
          testId={testId}
          question={storedQuestion}
          onDuplicated={copyId => navigation.setParams({ questionId: copyId })}
          onDeleted={navigation.goBack}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
