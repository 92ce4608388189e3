export const NO_BREAK_SPACE = '\u00A0';
export const WORD_JOINER = '\u2060';

const NUMBER_BEFORE_UNIT_PATTERN = /(\d) (?=(?:in|inches|mm|cm|m|ga|V|A|CFH|L|kJ|s|min|seconds)\b)/g;
const RANGE_DASH_PATTERN = /(\d–)(?=\d)/g;

/** Returns `text` with no line break opportunity between a number and its unit, or inside a range. */
export function attachUnits(text) {
  return text
    .replace(NUMBER_BEFORE_UNIT_PATTERN, `$1${NO_BREAK_SPACE}`)
    .replace(RANGE_DASH_PATTERN, `$1${WORD_JOINER}`);
}
