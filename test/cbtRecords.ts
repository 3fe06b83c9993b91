import { randomUUID } from 'node:crypto';
import {
  DEFAULT_TEST_SETTINGS,
  type Question,
} from '../src/features/cbt/schemas';
import { createAttempt } from '../src/features/cbt/scoring';
import { createSession } from '../src/features/cbt/session';

/** Question N asks "What is N + N?", and its second option is the correct one. */
export function buildQuestions(count: number) {
  return Array.from({ length: count }, (_, index) => {
    const term = index + 1;
    return {
      id: randomUUID(),
      prompt: `What is ${term} + ${term}?`,
      options: [2 * term - 1, 2 * term, 2 * term + 1].map(String),
      correctIndex: 1,
      explanation: `Double ${term}.`,
    };
  });
}

export function buildTestSettings(overrides = {}) {
  return {
    ...DEFAULT_TEST_SETTINGS,
    title: 'Arithmetic',
    timeLimitMin: 2,
    ...overrides,
  };
}

export function buildAttempt(
  questions: Question[],
  answers: (number | null)[],
) {
  const source = { id: randomUUID(), ...buildTestSettings() };
  const session = {
    ...createSession(source, questions, ''),
    answers,
  };
  return createAttempt(session, session.startedAt);
}
