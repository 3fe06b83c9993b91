import type {
  KeyTerm,
  LessonContent,
  LessonOutline,
} from '../../../src/features/courses/content/contentTypes';

const WORD_COUNT_RANGE = { min: 600, max: 900 };
const KEY_TERM_COUNT_RANGE = { min: 3, max: 6 };
const MAX_CODE_LINE_LENGTH = 60;

const CODE_BLOCK_PATTERN = /^```(\w*)\n(.*?)^```$/gms;
const STANDARD_HEADING_PATTERN =
  /^(## (Worked example|A common mistake)(?=:|$)|(## Try it|### Answer|## Key terms)$)/gm;
const STANDARD_HEADINGS = [
  '## Worked example',
  '## A common mistake',
  '## Try it',
  '### Answer',
  '## Key terms',
];
const SECTIONS_PATTERN =
  /^# ([^\n]+)\n+(\S.*)\n## Try it\n+(\S.*)\n### Answer\n+(\S.*)\n## Key terms\n+(\S.*)$/s;
const UNSUPPORTED_SYNTAX_PATTERNS = {
  'a link or image': /\[[^\]]*\]\(/,
  'raw HTML': /<\/?[a-z][^>\n]*>/i,
  'an unclosed code block': /^```/m,
  'a table of more than 4 columns': /^(\|[^|\n]*){5}\|/m,
};

interface ParsedLesson {
  title: string;
  wordCount: number;
  sections: Omit<LessonContent, 'questions'>;
  outline: LessonOutline;
}

function checkCount(
  unit: string,
  count: number,
  { min, max }: { min: number; max: number },
): void {
  if (count < min || count > max) {
    throw new Error(`Expected ${min} to ${max} ${unit}, found ${count}`);
  }
}

function checkCodeBlocks(source: string): void {
  for (const [, language, code = ''] of source.matchAll(CODE_BLOCK_PATTERN)) {
    const lines = code.split('\n');
    if (!language) {
      throw new Error(`Code block has no language: "${lines[0]}"`);
    }
    const longLine = lines.find(line => line.length > MAX_CODE_LINE_LENGTH);
    if (longLine) {
      throw new Error(
        `Code line exceeds ${MAX_CODE_LINE_LENGTH} characters: "${longLine}"`,
      );
    }
  }
}

function checkProse(prose: string): void {
  const headings = prose.match(STANDARD_HEADING_PATTERN) ?? [];
  if (headings.join() !== STANDARD_HEADINGS.join()) {
    throw new Error(
      `Expected the headings [${STANDARD_HEADINGS.join(', ')}], found [${headings.join(', ')}]`,
    );
  }
  const textWithoutCode = prose.replace(/`[^`\n]+`/g, '');
  for (const [name, pattern] of Object.entries(UNSUPPORTED_SYNTAX_PATTERNS)) {
    const [match] = pattern.exec(textWithoutCode) ?? [];
    if (match) {
      throw new Error(`Lesson contains ${name}: "${match}"`);
    }
  }
}

function parseKeyTerm(line: string): KeyTerm {
  const [, term, definition] =
    /^- \*\*([^*`]+)\*\*: ([^*`]+\.)$/.exec(line) ?? [];
  if (!term || !definition) {
    throw new Error(`Expected "- **Term**: Plain text.", found "${line}"`);
  }
  return { term, definition: curlApostrophes(definition) };
}

function listTopicHeadings(prose: string): string[] {
  return (
    prose.replace(STANDARD_HEADING_PATTERN, '').match(/(?<=^## ).+/gm) ?? []
  );
}

/** Gives plain text the apostrophes that the Markdown renderer gives the rest. */
function curlApostrophes(text: string): string {
  return text.replace(/\b'/g, '’');
}

/** Splits a lesson's Markdown into its parts. Throws when `source` breaks the lesson format. */
export function parseLesson(source: string): ParsedLesson {
  const prose = source.replace(CODE_BLOCK_PATTERN, '');
  checkCodeBlocks(source);
  checkProse(prose);
  const [, title, bodyMd, exerciseMd, answerMd, keyTermsMd] =
    SECTIONS_PATTERN.exec(source)?.map(section => section.trim()) ?? [];
  if (!title || !bodyMd || !exerciseMd || !answerMd || !keyTermsMd) {
    throw new Error('Expected "# Title" on line 1 and text in every section');
  }
  const keyTerms = keyTermsMd.split(/\n+/).map(parseKeyTerm);
  const wordCount = source.trim().split(/\s+/).length;
  checkCount('key terms', keyTerms.length, KEY_TERM_COUNT_RANGE);
  checkCount('words', wordCount, WORD_COUNT_RANGE);
  return {
    title: curlApostrophes(title),
    wordCount,
    sections: { bodyMd, exerciseMd, answerMd },
    outline: { headings: listTopicHeadings(prose), keyTerms },
  };
}
