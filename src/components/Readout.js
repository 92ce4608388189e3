import { View } from 'react-native';
import { Row } from './Row.js';
import { Text } from './Text.js';

/** A labelled number with its unit. `children` follows the unit, for a status icon. */
export function Readout({ label, value, unit = '', tone = 'text', variant = 'readout', style, children }) {
  return (
    <View accessible aria-label={`${label}: ${value} ${unit}`.trim()} style={style}>
      <Text variant="label" tone="textMuted">
        {label}
      </Text>
      <Row gap="xs">
        <Text variant={variant} tone={tone}>
          {value}
          <Text variant="caption" tone="textMuted">
            {unit && ` ${unit}`}
          </Text>
        </Text>
        {children}
      </Row>
    </View>
  );
}
