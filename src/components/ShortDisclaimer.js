import { SHORT_DISCLAIMER } from '../common/disclaimer.js';
import { NO_BREAK_SPACE } from '../common/units/attachUnits.js';
import { Text } from './Text.js';

/** Wraps only between its sentences. */
const DISCLAIMER_TEXT = SHORT_DISCLAIMER.replace(/([^.]) /g, `$1${NO_BREAK_SPACE}`);

/** Stands once on each screen that shows a grade or a choice of judge. */
export function ShortDisclaimer() {
  return (
    <Text variant="footnote" tone="textMuted" align="center">
      {DISCLAIMER_TEXT}
    </Text>
  );
}
