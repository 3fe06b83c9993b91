const OPTION_ALPHABETS = ['abcdefgh', 'أبجدهو'];

/** "A. text", "a) text" or "(a) text", but not an abbreviation such as "e.g." */
const OPTION_PATTERN = /^\(?([a-hأبجدهو])ـ?(?:[):]|\.(?![a-z]\.))\s*(.*)$/i;
const INLINE_OPTION_SEPARATOR = / (?=\(?[a-h][.)] )/i;
/** "1." or "1)", but not a decimal such as "2.5". */
const NUMBER_PATTERN = /^\(?(\d{1,3})(?:\)|\.(?!\d))\s*(.*)$/;
/** "Q1." or "Question 1:". */
const LABELED_NUMBER_PATTERN =
  /^(?:question|pregunta|q)\s*(\d{1,3})\s*(?:[.):]|$)\s*(.*)$/i;
/** "ANSWER: B", "Ans - b" or "Answer B", but not "Answer all questions". */
const ANSWER_PATTERN =
  /^(?:correct answer|correct option|answer|ans|réponse|respuesta|الإجابة|الجواب)(?:\s*[:=.–-]+\s*|\s+(?=\(?[a-h][.)]?$))(.*)$/i;
const EXPLANATION_PATTERN =
  /^(?:explanation|feedback|explication|explicación|الشرح)\s*:\s*(.*)$/i;

/** A line that is not blank, with each role that its text allows. Its context decides which applies. */
export interface Line {
  /** One-based, counting blank lines. */
  lineNumber: number;
  text: string;
  isAfterBlankLine: boolean;
  numbered?: { number: number; text: string };
  option?: OptionText;
  answer?: string;
  explanation?: string;
}

export interface OptionText {
  letterIndex: number;
  text: string;
}

export function readLines(source: string): Line[] {
  const texts = source.split(/\r\n|[\n\r\u2028]/).map(normalizeLine);
  return texts
    .flatMap((text, index) =>
      text === '' ? [] : createLine(text, index + 1, texts[index - 1] === ''),
    )
    .flatMap((line, index, lines) =>
      lines[index + 1]?.answer !== undefined && !lines[index - 1]?.option
        ? splitInlineOptions(line)
        : line,
    );
}

function createLine(
  text: string,
  lineNumber: number,
  isAfterBlankLine: boolean,
): Line {
  return {
    lineNumber,
    text,
    isAfterBlankLine,
    numbered: parseNumberedText(text),
    option: parseOptionText(text),
    answer: ANSWER_PATTERN.exec(text)?.[1],
    explanation: EXPLANATION_PATTERN.exec(text)?.[1],
  };
}

/** Splits "Why? (a) x (b) y" before each label, provided that the labels run in order from A. */
function splitInlineOptions(line: Line): Line[] {
  const parts = line.text
    .split(INLINE_OPTION_SEPARATOR)
    .map((text, index) =>
      createLine(
        text.trimEnd(),
        line.lineNumber,
        index === 0 && line.isAfterBlankLine,
      ),
    );
  const options = parts.flatMap(({ option }) => option ?? []);
  const isOptionList =
    options.length > 1 &&
    options.every(({ letterIndex }, index) => letterIndex === index);
  return isOptionList ? parts : [line];
}

export function parseOptionText(source: string): OptionText | undefined {
  const [, letter, text = ''] = OPTION_PATTERN.exec(source) ?? [];
  return letter ? { letterIndex: getLetterIndex(letter), text } : undefined;
}

/** Returns 0 for "A" or "a", and -1 for a character that labels no option. */
export function getLetterIndex(letter: string): number {
  return Math.max(
    ...OPTION_ALPHABETS.map(alphabet => alphabet.indexOf(letter.toLowerCase())),
  );
}

/** Returns false for a line that may be the wrapped remainder of the line above. */
export function startsParagraph(line: Line): boolean {
  return line.isAfterBlankLine || line.numbered !== undefined;
}

/** Removes the tabs, no-break spaces and invisible marks that word processors insert. */
function normalizeLine(text: string): string {
  return text
    .replace(/^[\s\p{Cf}]+/u, '')
    .replace(/\s/g, ' ')
    .trimEnd();
}

function parseNumberedText(source: string): Line['numbered'] {
  const [, digits, text = ''] =
    NUMBER_PATTERN.exec(source) ?? LABELED_NUMBER_PATTERN.exec(source) ?? [];
  return digits ? { number: Number(digits), text } : undefined;
}
