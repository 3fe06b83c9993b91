import type generatedContent from '../../../../generated/commands/content.json';

export type ReplyId = keyof typeof generatedContent.replies;

interface RequestPattern {
  commandName: string;
  handlerName: string;
  /** For `getPhraseExpression`. */
  template: string;
  /** One for each capturing group. */
  slotNames: string[];
}

interface CommandContent {
  patterns: RequestPattern[];
  /** Sources of regular expressions. */
  phrases: Record<string, string>;
  replies: Record<ReplyId, string[]>;
  /** Most frequent first. */
  keywords: Set<string>;
}

let content: CommandContent | undefined;
const expressionsByTemplate = new Map<string, RegExp>();

function loadContent(data: typeof generatedContent): CommandContent {
  return {
    ...data,
    keywords: new Set(data.keywords),
  };
}

/** Returns the data that scripts/content/commands builds from content/commands. */
export function getCommandContent(): CommandContent {
  content ??= loadContent(
    require('../../../../generated/commands/content.json'),
  );
  return content;
}

/** Compiles `template`, in which `<name>` stands for that list in phrases.yaml. */
export function getPhraseExpression(template: string): RegExp {
  let expression = expressionsByTemplate.get(template);
  if (!expression) {
    const { phrases } = getCommandContent();
    expression = new RegExp(
      template.replace(
        /<(\w+)>/g,
        (reference, name: string) => phrases[name] ?? reference,
      ),
    );
    expressionsByTemplate.set(template, expression);
  }
  return expression;
}

export function isPhrase(phraseName: string, text: string): boolean {
  return getPhraseExpression(`^<${phraseName}>$`).test(text.toLowerCase());
}
