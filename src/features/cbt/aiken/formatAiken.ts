import { getOptionLetter } from '../questions';
import type { Question } from '../schemas';

/** Returns strict Aiken, which Moodle reads: one line for each prompt and option, and no explanations. */
export function formatAiken(questions: Question[]): string {
  return questions.map(formatQuestion).join('\n');
}

function formatQuestion({
  id,
  prompt,
  options,
  correctIndex,
}: Question): string {
  if (correctIndex === null) {
    throw new Error(`Question ${id} has no correctIndex`);
  }
  const lines = [
    prompt,
    ...options.map((option, index) => `${getOptionLetter(index)}. ${option}`),
    `ANSWER: ${getOptionLetter(correctIndex)}`,
  ];
  return lines
    .map(line => `${line.replace(/[\r\n]+/g, ' ').trim()}\n`)
    .join('');
}
