import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getChildKey } from '../../storage/childRecords';
import {
  createLoadingSlice,
  getLoadedState,
  type LoadingSlice,
} from '../../storage/loadingSlice';
import { createStoreFamily } from '../../storage/storeFamily';
import type { Stores } from '../../storage/stores';
import { moveItem } from '../../utils/moveItem';
import { assertQuestionCount } from './questions';
import { questionCollection, type Question } from './schemas';
import { createTestStore, findTest } from './testStore';

interface QuestionState extends LoadingSlice {
  questions: Question[];
  /** Replaces the question with the same `id`, or appends `question`. */
  saveQuestion(question: Question): Promise<void>;
  /** Inserts at `index`, which defaults to the end. */
  insertQuestions(questions: Question[], index?: number): Promise<void>;
  moveQuestion(fromIndex: number, toIndex: number): Promise<void>;
  deleteQuestion(questionId: string): Promise<void>;
}

export const getQuestionStoreFactory = createStoreFamily(createQuestionStore);

function createQuestionStore(
  stores: Stores,
  testId: string,
): StoreApi<QuestionState> {
  const { records } = stores;
  const mutex = new Mutex();

  return createStore<QuestionState>((setState, getState) => {
    async function saveOrder(
      questions: Question[],
      addedQuestions?: Question[],
    ): Promise<void> {
      const { updateTest } = await getLoadedState(stores, createTestStore);
      const questionIds = questions.map(({ id }) => id);
      await updateTest(testId, { questionIds }, addedQuestions);
      setState({ questions });
    }

    async function insertQuestions(
      addedQuestions: Question[],
      index = Infinity,
    ): Promise<void> {
      const questions = [...getState().questions];
      assertQuestionCount(questions.length + addedQuestions.length);
      questions.splice(index, 0, ...addedQuestions);
      await saveOrder(questions, addedQuestions);
    }

    async function saveQuestion(question: Question): Promise<void> {
      const questions = [...getState().questions];
      const index = questions.findIndex(({ id }) => id === question.id);
      if (index === -1) {
        await insertQuestions([question]);
        return;
      }
      const key = getChildKey(testId, question.id);
      await records.saveRecord(questionCollection, key, question);
      questions[index] = question;
      setState({ questions });
    }

    return {
      ...createLoadingSlice(setState, async () => {
        const testState = await getLoadedState(stores, createTestStore);
        const questionIds = findTest(testState, testId)?.questionIds ?? [];
        const keys = questionIds.map(id => getChildKey(testId, id));
        setState({
          questions: await records.getRecords(questionCollection, keys),
        });
      }),
      questions: [],
      saveQuestion: question =>
        mutex.runExclusive(() => saveQuestion(question)),
      insertQuestions: (questions, index) =>
        mutex.runExclusive(() => insertQuestions(questions, index)),
      moveQuestion: (fromIndex, toIndex) =>
        mutex.runExclusive(() =>
          saveOrder(moveItem(getState().questions, fromIndex, toIndex)),
        ),
      deleteQuestion: questionId =>
        mutex.runExclusive(async () => {
          await saveOrder(
            getState().questions.filter(({ id }) => id !== questionId),
          );
          await records.deleteRecords(questionCollection, [
            getChildKey(testId, questionId),
          ]);
        }),
    };
  });
}
