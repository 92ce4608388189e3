import { useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import etchGrainImage from '../../../assets/etch-grain.png';
import { ETCH_COLORS } from '../../common/grading/cut/etchColors.js';
import { createSectionView, measureWeldBounds } from '../../common/grading/cut/sectionView.js';
import { colors, radii } from '../../common/theme/theme.js';
import { EtchedSection } from '../../components/EtchedSection.js';
import { Text } from '../../components/Text.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useUnits } from '../../hooks/useUnits.js';
import { createCutDrawing, PASS_NUMBER_SIZE_PX } from './cutDrawing.js';
import { EDGE_MARGIN_PX, LABEL_PADDING_PX } from './labelLayout.js';
import { getPicturePaddingPx } from './sectionDimensions.js';

const MIN_HEIGHT = 216;
/** Lets a label that is wider than its estimate overflow its box instead of wrapping. */
const LABEL_OVERFLOW = 40;

/** A dark edge keeps the line readable on bright metal. */
function OutlinedPath({ path, tone, widthPx }) {
  return (
    <>
      <Path d={path} stroke={ETCH_COLORS.void} strokeOpacity={0.8} strokeWidth={widthPx + 2} />
      <Path d={path} stroke={colors[tone]} strokeWidth={widthPx} />
    </>
  );
}

/** A label at the picture's edge may overflow only inward. */
function getEdgeStyle({ left, width }, { widthPx }) {
  if (left <= 2 * EDGE_MARGIN_PX) return styles.atLeftEdge;
  return left + width >= widthPx - 2 * EDGE_MARGIN_PX ? styles.atRightEdge : null;
}

function PictureLabel({ text, tone, style }) {
  return (
    <View style={[styles.labelArea, style]}>
      <View style={styles.label}>
        <Text variant="small" tone={tone}>
          {text}
        </Text>
      </View>
    </View>
  );
}

function SectionDrawing({ size, geometry, ...cut }) {
  const units = useUnits();
  const fontScale = useFontScale();
  const bounds = useMemo(() => measureWeldBounds(geometry), [geometry]);
  const view = createSectionView(bounds, size, getPicturePaddingPx(geometry.joint));
  const drawing = createCutDrawing({ ...cut, geometry, bounds, view, units, fontScale });
  const layerStyle = { position: 'absolute', width: size.widthPx, height: size.heightPx };
  return (
    <>
      <Svg style={layerStyle}>
        <EtchedSection paths={drawing.paths} />
      </Svg>
      <Image source={etchGrainImage} resizeMode="cover" style={layerStyle} />
      <Svg style={layerStyle}>
        <G fill="none" strokeLinecap="round">
          {drawing.jointLine && (
            <Path d={drawing.jointLine} stroke={ETCH_COLORS.void} strokeOpacity={0.7} strokeDasharray="3 4" />
          )}
          <Path d={drawing.extensionLines} stroke={colors.info} strokeWidth={0.8} />
          <OutlinedPath path={drawing.dimensionLines} tone="info" widthPx={1.6} />
          {drawing.labels.map(
            ({ text, tone, leaderPath }) =>
              leaderPath && <OutlinedPath key={text} path={leaderPath} tone={tone} widthPx={1.1} />,
          )}
        </G>
      </Svg>
      {drawing.passNumbers.map(({ number, box }) => (
        <View key={number} style={[styles.box, styles.passNumber, box]}>
          <Text variant="small" allowFontScaling={false}>
            {number}
          </Text>
        </View>
      ))}
      {drawing.labels.map(({ text, tone, box }) => (
        <View key={text} style={[styles.box, box]}>
          <PictureLabel text={text} tone={tone} style={getEdgeStyle(box, size)} />
        </View>
      ))}
      <View style={[styles.box, drawing.scaleBar.box]}>
        <View style={[styles.scaleBar, { width: drawing.scaleBar.lengthPx }]} />
        <PictureLabel text={drawing.scaleBar.text} tone="textMuted" />
      </View>
    </>
  );
}

/** The etched section with its dimensions and callouts. `cut` has the props of `createCutDrawing`. */
export function SectionPicture(cut) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label="Etched cross section"
      onLayout={handleLayout}
      style={styles.picture}
    >
      {size && <SectionDrawing size={size} {...cut} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    borderRadius: radii.card,
    backgroundColor: ETCH_COLORS.void,
    overflow: 'hidden',
  },
  box: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  labelArea: { alignSelf: 'stretch', alignItems: 'center', marginHorizontal: -LABEL_OVERFLOW },
  atLeftEdge: { alignItems: 'flex-start', marginLeft: 0 },
  atRightEdge: { alignItems: 'flex-end', marginRight: 0 },
  label: {
    paddingHorizontal: LABEL_PADDING_PX.horizontal - 1,
    paddingVertical: LABEL_PADDING_PX.vertical - 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.tag,
    // In the picture's own background colour, a label over a plate would read as a notch in the metal.
    backgroundColor: colors.surfaceRaised,
  },
  passNumber: { borderRadius: PASS_NUMBER_SIZE_PX / 2, backgroundColor: colors.outline },
  scaleBar: {
    height: 6,
    marginBottom: 3,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.textMuted,
  },
});
