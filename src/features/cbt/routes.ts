export type CbtRoutes = {
  CbtTests: undefined;
  CbtTest: { testId: string };
  /** A `questionId` that the test does not have opens a blank question. */
  CbtQuestion: { testId: string; questionId: string };
  /** Without `testId`, the questions become a new test. */
  CbtImport: { testId?: string };
  CbtSession: { testId: string };
  CbtScore: {
    testId: string;
    attemptId: string;
    origin: 'submission' | 'timeout' | 'results';
  };
  CbtResults: { testId: string };
};
