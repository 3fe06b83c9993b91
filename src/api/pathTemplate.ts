export type PathParameters = Record<string, string | number>;

/** Replaces each `{name}` in `template` with the percent-encoded `parameters[name]`. */
export function expandPathTemplate(
  template: string,
  parameters: PathParameters = {},
): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) => {
    const value = parameters[name];
    if (value === undefined) {
      throw new Error(`Path parameter "${name}" is missing for ${template}`);
    }
    return encodeURIComponent(value);
  });
}
