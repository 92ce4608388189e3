import { PerspectiveCamera, Scene } from 'three';
import { RADIANS_PER_DEGREE } from '../../../common/math/scalar.js';

/** Frees the GL buffers, textures and programs below `root`. Drawing it again uploads them again. */
function disposeObjects(root) {
  root.traverse(({ isMesh, geometry, material }) => {
    if (!isMesh) return;
    geometry.dispose();
    material.dispose();
    for (const { value } of Object.values(material.uniforms)) if (value.isTexture) value.dispose();
  });
}

/**
 * A scene and its camera, drawn only when something changed. It holds no GL state of its own.
 *
 * @param {object} options
 * @param {number} options.cameraDistanceMm The camera looks at the origin from this far along +z.
 * @param {number} options.depthMm Half of the depth range. Keep it tight: Android's depth buffer has 16 bits.
 * @param {(elapsedS: number) => void} [options.onFrame] Called on each frame; may call `requestDraw`.
 * @param {(size: { width: number, height: number }) => void} options.onDraw Called before each draw.
 */
export function createStage({ cameraDistanceMm, depthMm, onFrame, onDraw }) {
  const scene = new Scene();
  const camera = new PerspectiveCamera(undefined, 1, cameraDistanceMm - depthMm, cameraDistanceMm + depthMm);
  camera.position.z = cameraDistanceMm;
  camera.updateMatrixWorld();
  let size = { width: 0, height: 0 };
  let isDrawNeeded = true;
  let requestFrame = null;

  function requestDraw() {
    isDrawNeeded = true;
    requestFrame?.();
  }

  return {
    scene,
    camera,
    requestDraw,

    /** Hands the stage to a canvas. A new GL context connects again, and replaces the old one. */
    connectCanvas(onFrameNeeded) {
      requestFrame = onFrameNeeded;
      requestDraw();
    },

    freeResources: () => disposeObjects(scene),

    setSize(nextSize) {
      size = nextSize;
      requestDraw();
    },

    /** Sets the scale at the origin's depth, and where the origin appears, from the view's top left. */
    setFraming(mmPerPx, originXPx, originYPx) {
      const { width, height } = size;
      camera.fov = (2 * Math.atan((height * mmPerPx) / 2 / cameraDistanceMm)) / RADIANS_PER_DEGREE;
      camera.setViewOffset(width, height, width / 2 - originXPx, height / 2 - originYPx, width, height);
    },

    /** Returns whether it drew. Without `isDrawAllowed`, a needed draw moves to the next frame. */
    renderFrame(renderer, elapsedS, isDrawAllowed = true) {
      onFrame?.(elapsedS);
      if (!isDrawNeeded || size.width === 0 || size.height === 0) return false;
      if (!isDrawAllowed) {
        requestDraw();
        return false;
      }
      isDrawNeeded = false;

      onDraw(size);
      renderer.render(scene, camera);
      return true;
    },
  };
}
