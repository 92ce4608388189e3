import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../common/theme/theme.js';
import { formatCount } from '../../common/units/format.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { DEFECT_NUMBER_SIZE } from './DefectNumber.js';

/** The checks that found nothing. The list starts open when there is no defect to read about. */
export function ClearChecks({ labels, hasDefects }) {
  const [isExpanded, setIsExpanded] = useState(!hasDefects);
  const title = hasDefects
    ? `${formatCount(labels.length, 'other check is', 'other checks are')} clear`
    : `All ${labels.length} checks are clear`;
  return (
    <Card style={styles.card}>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name="check-circle" size={DEFECT_NUMBER_SIZE} tone="success" />
        <Text variant="bodyStrong" style={styles.fill}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isExpanded && (
        <View style={styles.list}>
          {labels.map((label) => (
            <Row key={label} gap="xs" align="flex-start" style={styles.check}>
              <Icon name="check" size={18} tone="success" />
              <Text variant="caption" tone="textMuted" style={styles.fill}>
                {label}
              </Text>
            </Row>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, paddingBottom: spacing.lg },
  check: { width: '50%' },
});
