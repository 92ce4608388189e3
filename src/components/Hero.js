import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../common/theme/theme.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';
import { Spotlight } from './Spotlight.js';
import { Text } from './Text.js';

/** A shorter picture cannot be read, so it is left out. */
const MIN_PICTURE_HEIGHT_PX = 64;
const LARGE_HEADLINE_MIN_WIDTH_PX = 380;

/** A picture above a headline whose second line is orange. The picture takes a screen's spare height. */
export function Hero({ picture, minPictureHeight = 0, headline, accentHeadline }) {
  const [pictureSize, handleLayout] = useLayoutSize();
  const { width, fontScale } = useWindowDimensions();
  const sizeStyle = width / fontScale >= LARGE_HEADLINE_MIN_WIDTH_PX && styles.largeHeadline;
  return (
    <>
      <View onLayout={handleLayout} style={[styles.pictureArea, { minHeight: minPictureHeight }]}>
        {pictureSize?.heightPx >= MIN_PICTURE_HEIGHT_PX && (
          <View style={StyleSheet.absoluteFill}>
            <Spotlight />
            <View style={StyleSheet.absoluteFill}>{picture}</View>
          </View>
        )}
      </View>
      <Text role="heading" variant="display" style={[sizeStyle, styles.headline]}>
        {headline}
        {'\n'}
        <Text variant="display" tone="accent" style={sizeStyle}>
          {accentHeadline}
        </Text>
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  pictureArea: { flexGrow: 1 },
  headline: { marginBottom: spacing.xs },
  largeHeadline: { fontSize: 41, lineHeight: 44 },
});
