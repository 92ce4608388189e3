import { useEffect, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors } from '../../common/theme/theme.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useServices } from '../../hooks/useServices.js';
import { BeadStrip } from './bead-strip/BeadStrip.js';
import { STRIP_ASPECT_RATIO } from './bead-strip/stripLayout.js';

/** Lets the native views mount and draw, and skips rows that only scroll past. */
const CAPTURE_DELAY_MS = 300;

/** Draws the bead and stores the picture, so that the list never decodes this coupon again. */
function CapturedBeadStrip({ couponId, geometry }) {
  const { repository, viewCapture } = useServices();
  const viewRef = useRef(null);

  useEffect(() => {
    async function storeThumbnail() {
      await repository.saveThumbnail(couponId, await viewCapture.capturePng(viewRef.current));
    }
    // A thumbnail is only a cache: after a failure, the strip is drawn and captured on the next visit.
    const timer = setTimeout(() => Promise.allSettled([storeThumbnail()]), CAPTURE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [couponId, repository, viewCapture]);

  return (
    <View ref={viewRef} testID="bead-strip" collapsable={false} style={styles.fill}>
      <BeadStrip geometry={geometry} />
    </View>
  );
}

function DrawnThumbnail({ couponId, geometryPath }) {
  const { repository } = useServices();
  const [result, setResult] = useState(null);

  useEffect(() => {
    repository.getGeometry({ id: couponId, geometryPath }).then(
      (geometry) => setResult({ geometry }),
      (error) => setResult({ error }),
    );
  }, [couponId, geometryPath, repository]);

  if (!result) return null;
  if (result.geometry) return <CapturedBeadStrip couponId={couponId} geometry={result.geometry} />;
  return (
    <Row justify="center" style={styles.fill}>
      <Icon name="file-alert-outline" size={20} tone="error" />
      <Text variant="caption" tone="textMuted">
        Damaged file
      </Text>
    </Row>
  );
}

/** A picture of the coupon's own bead. */
export function CouponThumbnail({ coupon }) {
  const { fileStore } = useServices();
  // A strip that is already drawn stays after its capture, because an Image would flicker while it loads.
  const [isImageUsable, setIsImageUsable] = useState(coupon.thumbnailPath !== null);
  return (
    <View style={styles.frame}>
      {isImageUsable ? (
        <Image
          testID="coupon-thumbnail"
          source={{ uri: fileStore.getFileUri(coupon.thumbnailPath) }}
          onError={() => setIsImageUsable(false)}
          style={styles.fill}
        />
      ) : (
        <DrawnThumbnail couponId={coupon.id} geometryPath={coupon.geometryPath} />
      )}
    </View>
  );
}

export function ThumbnailPlaceholder() {
  return <View style={styles.frame} />;
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: STRIP_ASPECT_RATIO, backgroundColor: colors.surfaceRaised },
  fill: { ...StyleSheet.absoluteFill },
});
