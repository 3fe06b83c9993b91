import type {
  ItemSummary,
  RecordChange,
  TextLocation,
  TodoSummary,
} from './cards';

export interface StockItem extends ItemSummary {
  unitCost: number;
  moveCount: number;
  recentMovement: { date: string; out: number }[];
}

export interface Passage {
  location: TextLocation;
  title: string;
  text: string;
  translationName?: string;
}

export interface Reading {
  location: TextLocation;
  title: string;
  readingMinutes: number;
}

export interface LessonSummary {
  lessonId: string;
  title: string;
  courseTitle: string;
}

export interface KeyTerm {
  term: string;
  /** A capitalised noun phrase that ends with a full stop. */
  definition: string;
  lesson: LessonSummary;
}

export interface QuizQuestion {
  lessonId: string;
  prompt: string;
  options: string[];
  correctIndex: number;
  explanation: string;
}

/** The chat's access to the other features. The engine only reads through it. */
export interface ChatTools {
  todos: {
    maxTitleLength: number;
    listTodos(): Promise<TodoSummary[]>;
  };
  inventory: {
    /** In name order. */
    listItems(): Promise<StockItem[]>;
    isLowStock(item: ItemSummary): boolean;
    getTotalValue(): Promise<number>;
    formatMoney(amount: number): Promise<string>;
  };
  library: {
    parseReference(text: string): TextLocation | null;
    /** Without a verse in `location`, quotes the first verse or paragraph. */
    quotePassage(location: TextLocation): Promise<Passage>;
    findVerses(
      scripture: 'bible' | 'quran',
      subject: string,
    ): Promise<Passage[]>;
    /** Consecutive values of `seed` cycle through the readings on `subject`. */
    pickReading(
      collection: 'story' | 'speech',
      seed: number,
      subject?: string,
    ): Reading | null;
  };
  courses: {
    findKeyTerm(phrase: string): KeyTerm | undefined;
    findLesson(lessonId: string): LessonSummary | undefined;
    /** Without `subject`, returns every question. */
    listQuizQuestions(subject?: string): QuizQuestion[];
  };
  /** Idempotent. Rejects with a `UserFacingError` when the owning feature refuses. */
  applyChange(change: RecordChange): Promise<void>;
  /** Idempotent. Rejects with a `UserFacingError` when the owning feature refuses. */
  undoChange(change: RecordChange): Promise<void>;
}
