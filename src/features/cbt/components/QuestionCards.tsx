import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import {
  ReorderableCards,
  type ReorderableCard,
} from '../../../components/ReorderableCards';
import { SectionHeading } from '../../../components/SectionHeading';
import { Column, Row } from '../../../components/Stack';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { formatNumber } from '../../../i18n/formatters';
import { useAppStore } from '../../../storage/StoresContext';
import { findIncompleteQuestion, findQuestionProblem } from '../questions';
import { getQuestionStoreFactory } from '../questionStore';
import type { Question } from '../schemas';
import { NumberTile } from './NumberTile';

/** Draggable cards are not virtualised, so a long test shows one page of them. */
const PAGE_SIZE = 20;

interface QuestionCardsProps {
  testId: string;
  questions: Question[];
  onAdd(): void;
  /** Shown above the questions. */
  children: ReactNode;
}

export function QuestionCards({
  testId,
  questions,
  onAdd,
  children,
}: QuestionCardsProps): ReactNode {
  const { t } = useTranslation(['cbt', 'common']);
  const navigation = useAppNavigation();
  const moveAction = useAsyncAction(
    useAppStore(getQuestionStoreFactory(testId), state => state.moveQuestion),
  );
  const [selectedOffset, setSelectedOffset] = useState(0);
  const pageOffsets = [...questions.keys()].filter(
    index => index % PAGE_SIZE === 0,
  );
  const offset = Math.min(selectedOffset, pageOffsets.at(-1) ?? 0);
  const incompleteQuestion = findIncompleteQuestion(questions);
  const importButton = {
    label: t('common:import'),
    onPress: () => navigation.navigate('CbtImport', { testId }),
  };

  function openQuestion(questionId: string): void {
    navigation.navigate('CbtQuestion', { testId, questionId });
  }

  function formatPageRange(pageOffset: number): string {
    const first = pageOffset + 1;
    const last = Math.min(pageOffset + PAGE_SIZE, questions.length);
    return first === last
      ? formatNumber(first)
      : t('editor.pageRange', { first, last });
  }

  function createCard(question: Question, index: number): ReorderableCard {
    const isComplete = findQuestionProblem(question) === null;
    return {
      id: question.id,
      caption: isComplete
        ? t('editor.optionCount', { count: question.options.length })
        : t('editor.incomplete'),
      title: question.prompt.trim() || t('editor.untitledQuestion'),
      startContent: (
        <NumberTile
          number={offset + index + 1}
          tone={isComplete ? 'learning' : 'danger'}
        />
      ),
      onPress: () => openQuestion(question.id),
    };
  }

  return (
    <ReorderableCards
      cards={questions.slice(offset, offset + PAGE_SIZE).map(createCard)}
      onMove={(fromIndex, toIndex) =>
        moveAction.run(offset + fromIndex, offset + toIndex)
      }
      header={
        <>
          {children}
          {incompleteQuestion && (
            <Notice
              tone="danger"
              message={incompleteQuestion.message}
              action={{
                label: t('editor.fix'),
                onPress: () => openQuestion(incompleteQuestion.id),
              }}
            />
          )}
          {questions.length > 0 && (
            <Row>
              <Column isExpanded>
                <SectionHeading
                  title={t('questionCount', { count: questions.length })}
                />
              </Column>
              <Chip icon="download-outline" {...importButton} />
            </Row>
          )}
          {pageOffsets.length > 1 && (
            <ChipRow>
              {pageOffsets.map(pageOffset => (
                <Chip
                  key={pageOffset}
                  label={formatPageRange(pageOffset)}
                  isSelected={pageOffset === offset}
                  onPress={() => setSelectedOffset(pageOffset)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="help-outline"
          title={t('editor.emptyTitle')}
          description={t('editor.emptyDescription')}
          action={{
            icon: 'add',
            label: t('editor.addQuestion'),
            onPress: onAdd,
          }}
          secondaryAction={importButton}
        />
      }
    />
  );
}
