// Shows several 3D scenes side by side, over the app, so that they can be compared. Browser only.

import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../src/common/theme/theme.js';
import { BeadScene } from '../../src/components/coupon-scene/BeadScene.js';
import { CouponScene } from '../../src/components/coupon-scene/CouponScene.js';
import { Text } from '../../src/components/Text.js';
import { WeldScene } from '../../src/features/weld/scene/WeldScene.js';
import { ServicesContext } from '../../src/hooks/useServices.js';
import { createScriptedWeld } from '../scripted-welder/scriptedWeld.js';
import { createLivePass } from './livePass.js';

const NO_INSETS = { top: 0, bottom: 0 };

export function renderCoupon(weldOptions) {
  return <CouponScene geometry={createScriptedWeld(weldOptions).geometry} style={styles.scene} />;
}

export function renderBead(weldOptions) {
  return <BeadScene geometry={createScriptedWeld(weldOptions).geometry} style={styles.scene} />;
}

export function renderPuddle(weldOptions) {
  const { setup, passRun, frame, weldUntil } = createLivePass(weldOptions);
  weldUntil(0.5);
  return (
    <WeldScene
      setup={setup}
      machine={setup.machine}
      passRun={passRun}
      frame={frame}
      isCoachingOn={false}
      insets={NO_INSETS}
      style={styles.scene}
    />
  );
}

/** @param {{ label: string, scene: import('react').ReactNode }[]} tiles */
export function showGallery(services, tiles, columnCount) {
  const tileSize = {
    width: `${100 / columnCount}%`,
    height: `${100 / Math.ceil(tiles.length / columnCount)}%`,
  };
  const container = document
    .querySelector('[data-testid="app-frame"]')
    .appendChild(document.createElement('div'));
  createRoot(container).render(
    <ServicesContext value={services}>
      <View style={[StyleSheet.absoluteFill, styles.gallery]}>
        {tiles.map(({ label, scene }) => (
          <View key={label} style={tileSize}>
            {scene}
            <Text variant="small" style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </ServicesContext>,
  );
}

const styles = StyleSheet.create({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.surface },
  scene: { flex: 1, margin: 1 },
  label: { position: 'absolute', top: spacing.xs, left: spacing.sm, backgroundColor: colors.backdrop },
});
