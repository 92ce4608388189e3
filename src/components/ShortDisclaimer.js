import { SHORT_DISCLAIMER } from '../common/disclaimer.js';
import { Text } from './Text.js';

/** Stands once on each screen that shows a grade or a choice of judge. */
export function ShortDisclaimer({ style }) {
  return (
    <Text variant="footnote" tone="textMuted" align="center" style={style}>
      {SHORT_DISCLAIMER}
    </Text>
  );
}
