import { StyleSheet, View } from 'react-native';
import { selectOnePerType } from '../../common/grading/cut/judgedDefects.js';
import { spacing } from '../../common/theme/theme.js';
import { formatDistance } from '../../common/units/format.js';
import { BeadTrack } from '../../components/bead-slider/BeadTrack.js';
import { Text } from '../../components/Text.js';
import { useUnits } from '../../hooks/useUnits.js';
import { CursorArea } from './CursorArea.js';
import { VALUE_AXIS_WIDTH } from './RunPlot.js';

/** One lane for each type among `defects`, on the graphs' distance axis. */
export function DefectLanes({ defects, distanceIn, onChange }) {
  const units = useUnits();
  return (
    <View style={styles.container}>
      <Text variant="label">Defects</Text>
      <CursorArea
        label="Defects along the bead"
        valueText={formatDistance(distanceIn, units).text}
        distanceIn={distanceIn}
        onChange={onChange}
        style={styles.lanes}
      >
        {selectOnePerType(defects).map(({ type, qualifiedLabel, tone }) => (
          <View key={type} style={styles.lane}>
            <Text variant="small" tone={tone}>
              {qualifiedLabel}
            </Text>
            <BeadTrack defects={defects.filter((defect) => defect.type === type)} />
          </View>
        ))}
      </CursorArea>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.md },
  lanes: { marginLeft: VALUE_AXIS_WIDTH },
  lane: { gap: 2, paddingVertical: spacing.xs },
});
