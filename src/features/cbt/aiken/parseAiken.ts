import { createId } from '../../../utils/createId';
import { findQuestionProblem, type QuestionProblem } from '../questions';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT, type Question } from '../schemas';
import { groupLines, type Block } from './blocks';
import {
  getLetterIndex,
  parseOptionText,
  readLines,
  startsParagraph,
  type Line,
} from './lines';

const BARE_LETTER_PATTERN = /^\(?(\p{L})ـ?\)?\.?$/u;
const ROMAN_NUMERAL_PATTERN = /^\(?[ivx]+[.)]\s/i;

export interface AikenProblem {
  line: Line;
  code:
    | QuestionProblem
    | 'missingOptions'
    | 'optionOrder'
    | 'optionCount'
    | 'missingAnswer'
    | 'unknownAnswer';
}

/** Every line of `source` ends up in a question or under a problem. Problems are in line order. */
export function parseAiken(source: string): {
  questions: Question[];
  problems: AikenProblem[];
} {
  const { blocks, unusedLines } = groupLines(readLines(source));
  const questions: Question[] = [];
  const problems = unusedLines.map((line): AikenProblem => ({
    line,
    code: 'missingOptions',
  }));
  for (const result of blocks.map(parseBlock)) {
    if ('code' in result) {
      problems.push(result);
    } else {
      questions.push(result);
    }
  }
  problems.sort(
    (first, second) => first.line.lineNumber - second.line.lineNumber,
  );
  return { questions, problems };
}

function parseBlock({
  firstLine,
  promptLines,
  options,
  answer,
  explanation,
}: Block): Question | AikenProblem {
  const misorderedOption = options.find(
    ({ letterIndex }, index) => letterIndex !== index,
  );
  if (misorderedOption) {
    return { line: misorderedOption.line, code: 'optionOrder' };
  }
  if (options.length < MIN_OPTION_COUNT || options.length > MAX_OPTION_COUNT) {
    return { line: firstLine, code: 'optionCount' };
  }
  if (!answer) {
    return { line: firstLine, code: 'missingAnswer' };
  }
  const optionTexts = options.map(({ text }) => text);
  const correctIndex = findCorrectIndex(answer.text, optionTexts);
  if (optionTexts[correctIndex] === undefined) {
    return { line: answer.line, code: 'unknownAnswer' };
  }
  const question = {
    id: createId(),
    prompt: joinPromptLines(promptLines),
    options: optionTexts,
    correctIndex,
    explanation: explanation?.text ?? '',
  };
  const code = findQuestionProblem(question);
  return code === null ? question : { line: firstLine, code };
}

/** Reads "B", "Abuja" or "B. Abuja". Returns -1 for anything else, such as "A and C". */
function findCorrectIndex(answerText: string, optionTexts: string[]): number {
  const letter = BARE_LETTER_PATTERN.exec(answerText)?.[1];
  if (letter) {
    return getLetterIndex(letter);
  }
  // Options can differ by letter case alone, as "CO" and "Co" do.
  if (optionTexts.includes(answerText)) {
    return optionTexts.indexOf(answerText);
  }
  const answer = answerText.toLowerCase();
  const texts = optionTexts.map(text => text.toLowerCase());
  const labeledAnswer = parseOptionText(answer);
  if (
    labeledAnswer &&
    texts[labeledAnswer.letterIndex] === labeledAnswer.text
  ) {
    return labeledAnswer.letterIndex;
  }
  const index = texts.indexOf(answer);
  return index === texts.lastIndexOf(answer) ? index : -1;
}

/** Removes the question number and unwraps the lines. Paragraphs and list items keep their line break. */
function joinPromptLines(lines: Line[]): string {
  return lines
    .map((line, index) => {
      if (index === 0) {
        return line.numbered?.text ?? line.text;
      }
      const keepsLineBreak =
        startsParagraph(line) || ROMAN_NUMERAL_PATTERN.test(line.text);
      return `${keepsLineBreak ? '\n' : ' '}${line.text}`;
    })
    .join('')
    .trim();
}
