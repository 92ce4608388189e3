import { StyleSheet, View } from 'react-native';
import { getVerdictTone } from '../../common/grading/cut/judgedDefects.js';
import { colors, sizes, spacing } from '../../common/theme/theme.js';
import { COUPON_LENGTH_IN } from '../../common/welding/beadGeometry.js';
import { BeadAxis, BeadTrack } from '../../components/bead-slider/BeadTrack.js';
import { Card } from '../../components/Card.js';
import { BeadScene, getBeadXFraction } from '../../components/coupon-scene/BeadScene.js';
import { Icon } from '../../components/Icon.js';
import { Spotlight } from '../../components/Spotlight.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { DefectPins } from './DefectPins.js';

const SCENE_ASPECT_RATIO = 2.5;

function CardAction({ icon, label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={20} tone="accent" />
      <Text variant="bodyStrong">{label}</Text>
    </Touchable>
  );
}

function PinLegend({ rows }) {
  return (
    <View aria-hidden style={styles.legend}>
      {rows.map(({ type, label, verdict }, index) => (
        <Text key={type} variant="small">
          <Text variant="small" tone={getVerdictTone(verdict)}>
            {index + 1}
          </Text>
          {` ${label}`}
        </Text>
      ))}
    </View>
  );
}

/** The bead with its defects pinned and marked on a ruler, and the two ways to look closer. */
export function BeadCard({ geometry, rows, onSelectRow, onCut, onRunLog }) {
  const [size, handleLayout] = useLayoutSize();
  const stretches = rows.flatMap(({ locations, verdict }) =>
    locations.map((location) => ({ ...location, verdict })),
  );
  return (
    <Card style={styles.card}>
      <View onLayout={handleLayout} style={styles.scene}>
        <Spotlight />
        <BeadScene geometry={geometry} style={StyleSheet.absoluteFill} />
        {size && <DefectPins rows={rows} size={size} onSelect={onSelectRow} />}
      </View>
      <View style={styles.ruler}>
        <BeadTrack defects={stretches} />
        <BeadAxis />
        {rows.length > 1 && <PinLegend rows={rows} />}
      </View>
      <View style={styles.actions}>
        <CardAction icon="hand-saw" label="Cut" onPress={onCut} />
        <View style={styles.divider} />
        <CardAction icon="chart-line" label="Run log" onPress={onRunLog} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: spacing.md },
  scene: { width: '100%', aspectRatio: SCENE_ASPECT_RATIO },
  ruler: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    marginLeft: `${100 * getBeadXFraction(0)}%`,
    marginRight: `${100 * (1 - getBeadXFraction(COUPON_LENGTH_IN))}%`,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2, paddingVertical: 2 },
  actions: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.surfaceRaised },
  divider: { width: 1, backgroundColor: colors.surfaceRaised },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
