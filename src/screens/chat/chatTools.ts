import type { ChatTools } from '../../features/chat';
import * as courses from '../../features/courses';
import * as inventory from '../../features/inventory';
import * as library from '../../features/library';
import { loadTodos, MAX_TODO_TITLE_LENGTH } from '../../features/todos';
import { createSettingsStore } from '../../settings/settingsStore';
import { getLoadedState } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { applyChange, undoChange } from './recordChanges';

function createInventoryTools(stores: Stores): ChatTools['inventory'] {
  return {
    listItems: async () =>
      inventory.listItems(await inventory.loadInventory(stores)),
    isLowStock: inventory.isLowStock,
    async getTotalValue() {
      const { summary } = await inventory.loadInventory(stores);
      return inventory.unscaleAmount(summary.totalValue);
    },
    async formatMoney(amount) {
      const { settings } = await getLoadedState(stores, createSettingsStore);
      return inventory.formatMoney(
        amount,
        settings.currencyCode ?? stores.services.locale.getCurrencyCode(),
      );
    },
  };
}

function createLibraryTools(stores: Stores): ChatTools['library'] {
  return {
    parseReference: text => library.parseReference(text),
    quotePassage: async location =>
      library.quotePassage(location, await library.getBibleEdition(stores)),
    findVerses: async (scripture, subject) =>
      library.findVersesOnSubject(
        scripture,
        subject,
        await library.getBibleEdition(stores),
      ),
    pickReading: library.pickReading,
  };
}

const COURSE_TOOLS: ChatTools['courses'] = {
  findKeyTerm(phrase) {
    const match = courses.findKeyTerm(phrase);
    const lesson = match && COURSE_TOOLS.findLesson(match.lesson.id);
    return match && lesson && { ...match, lesson };
  },
  findLesson(lessonId) {
    const lesson = courses.findLesson(lessonId);
    return (
      lesson && {
        lessonId,
        title: lesson.title,
        courseTitle: courses.getCourse(lesson.courseId).title,
      }
    );
  },
  listQuizQuestions: courses.listQuizQuestions,
};

export function createChatTools(stores: Stores): ChatTools {
  return {
    todos: {
      maxTitleLength: MAX_TODO_TITLE_LENGTH,
      listTodos: async () => (await loadTodos(stores)).records,
    },
    inventory: createInventoryTools(stores),
    library: createLibraryTools(stores),
    courses: COURSE_TOOLS,
    applyChange: change => applyChange(stores, change),
    undoChange: change => undoChange(stores, change),
  };
}
