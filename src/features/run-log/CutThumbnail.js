import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { createCutSection } from '../../common/grading/cut/cutSection.js';
import { ETCH_COLORS } from '../../common/grading/cut/etchColors.js';
import { createSectionPaths } from '../../common/grading/cut/sectionPaths.js';
import { createSectionView, measureWeldBounds } from '../../common/grading/cut/sectionView.js';
import { radii, sizes } from '../../common/theme/theme.js';
import { MM_PER_INCH } from '../../common/units/conversions.js';
import { EtchedSection } from '../../components/EtchedSection.js';

const WIDTH = 84;
/** The section is drawn large and scaled down, so that its line widths shrink with it. */
const DRAWING_SIZE = { widthPx: 3 * WIDTH, heightPx: 3 * sizes.button };
const PADDING_PX = { top: 12, right: 12, bottom: 0, left: 12 };

/** The section at the cursor, so that a tap on a graph shows the cut there at once. */
export function CutThumbnail({ geometry, distanceIn }) {
  const view = useMemo(
    () => createSectionView(measureWeldBounds(geometry), DRAWING_SIZE, PADDING_PX),
    [geometry],
  );
  const paths = createSectionPaths(createCutSection(geometry, distanceIn * MM_PER_INCH), view);
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={sizes.button} viewBox={`0 0 ${view.widthPx} ${view.heightPx}`}>
        <EtchedSection paths={paths} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.control, backgroundColor: ETCH_COLORS.void, overflow: 'hidden' },
});
