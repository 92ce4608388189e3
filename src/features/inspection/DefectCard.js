import { StyleSheet, View } from 'react-native';
import { getVerdictTone } from '../../common/grading/cut/judgedDefects.js';
import { DEFECT_TYPES } from '../../common/grading/defectTypes.js';
import { colors, radii, spacing } from '../../common/theme/theme.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { useUnits } from '../../hooks/useUnits.js';
import { formatLocations } from './defectLocations.js';
import { DefectNumber } from './DefectNumber.js';

const VERDICT_LABELS = { minor: 'Within limit', at_limit: 'At the limit', out_of_limit: 'Out of limit' };

function Field({ label, labelTone = 'textMuted', variant, style, children }) {
  return (
    <View style={style}>
      <Text variant="label" tone={labelTone}>
        {label}
      </Text>
      <Text variant={variant}>{children}</Text>
    </View>
  );
}

/** One row of the report: what is wrong, where, by how much, why, and what to change. */
export function DefectCard({ row, number, isMultipass, onPress }) {
  const tone = getVerdictTone(row.verdict);
  const locationText = formatLocations(row.locations, useUnits());
  const hasOwnPass = isMultipass && !DEFECT_TYPES[row.type].isSizeCheck;
  // A screen reader announces a button's label in place of its content.
  const label = [
    `${row.label}${row.estimated ? ', estimated' : ''}. ${VERDICT_LABELS[row.verdict]}, at ${locationText}.`,
    `Measured ${row.measuredText}. Limit ${row.limitText}. ${row.causeText} ${row.correctionText} Opens the cut.`,
  ].join(' ');
  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <Row gap="md">
        <DefectNumber number={number} tone={tone} />
        <View style={styles.fill}>
          <View style={styles.title}>
            <Text variant="bodyStrong">{row.label}</Text>
            {row.estimated && <Tag label="Estimated" tone="info" />}
          </View>
          <Text variant="caption" tone="textMuted">
            <Text variant="captionStrong" tone={tone}>
              {VERDICT_LABELS[row.verdict]}
            </Text>
            {` · ${locationText}${hasOwnPass ? ` · worst in pass ${row.passIndex + 1}` : ''}`}
          </Text>
        </View>
        <Icon name="chevron-right" size={20} />
      </Row>
      <Text variant="caption" tone="textMuted">
        {DEFECT_TYPES[row.type].meaning}
      </Text>
      <Row gap="md" align="flex-start" style={styles.sizes}>
        <Field label={row.estimated ? 'Size' : 'Measured'} variant="captionStrong" style={styles.fill}>
          {row.measuredText}
        </Field>
        <Field label="Limit" variant="captionStrong" style={styles.fill}>
          {row.limitText}
        </Field>
      </Row>
      <Field label="Why" variant="caption">
        {row.causeText}
      </Field>
      <Field label="Next time" labelTone="accent" variant="caption">
        {row.correctionText}
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  fill: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  sizes: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
