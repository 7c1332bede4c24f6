export type TokenValues = Partial<
  Record<'name' | 'person' | 'reason' | 'streak' | 'steps', string>
>;

const TOKEN_PATTERN = /\{(\w+)\}/g;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;

/** Replaces every token in one pass, so a value such as `{streak}` or `$&` stays text. */
export function fillTemplate(template: string, values: TokenValues): string {
  return template.replace(TOKEN_PATTERN, (token, tokenName: keyof TokenValues) => {
    const value = values[tokenName];
    if (value === undefined) throw new Error(`No value for ${token} in template "${template}"`);
    return isolateDirection(value);
  });
}

/** Wraps right-to-left text in Unicode isolates, so it cannot reorder the sentence around it. */
function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u2068${text}\u2069` : text;
}
