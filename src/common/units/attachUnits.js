export const NO_BREAK_SPACE = '\u00A0';

const NUMBER_BEFORE_UNIT_PATTERN = /(\d) (?=(?:in|mm|m|ga|V|A|CFH|L|kJ|s|min)\b)/g;

/** Replaces the space between each number and its unit in `text`, so that a line cannot break there. */
export function attachUnits(text) {
  return text.replace(NUMBER_BEFORE_UNIT_PATTERN, `$1${NO_BREAK_SPACE}`);
}
