const PLACEHOLDER = /\{([^}]*)\}/g;
const SENTENCE_BOUNDARY = /(?<=[.!?]["”]?)\s+/;

export type TemplateValues = Partial<Record<string, string>>;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function listPlaceholders(template: string): string[] {
  return (template.match(PLACEHOLDER) ?? []).map(text => text.slice(1, -1));
}

export function fillTemplate(template: string, values: TemplateValues): string {
  return template.replace(PLACEHOLDER, (_, name: string) => values[name] ?? '');
}

/** Returns the sentences of `text` that come before its first question. */
export function removeQuestion(text: string): string {
  const sentences = text.split(SENTENCE_BOUNDARY);
  const questionIndex = sentences.findIndex(sentence => sentence.endsWith('?'));
  return questionIndex < 0 ? text : sentences.slice(0, questionIndex).join(' ');
}
