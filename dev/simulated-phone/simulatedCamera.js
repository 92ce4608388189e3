import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../../src/common/tracking/frameFormat.js';
import { createCameraStandIn } from '../stand-ins/sensingStandIns.js';
import { createFrameRenderer } from './frameRenderer.js';

const REDRAW_INTERVAL_MS = 100;
/** Red, green and blue gains that show the luminance frames as wood. */
const WOOD_TINT = [1.2, 0.88, 0.58];
const CANVAS_STYLE = { width: '100%', height: '100%', objectFit: 'cover' };

function drawFrame(canvas, { pixels }) {
  const image = new ImageData(FRAME_WIDTH, FRAME_HEIGHT);
  image.data.fill(255);
  for (let index = 0; index < pixels.length; index++) {
    for (let channel = 0; channel < 3; channel++) {
      image.data[4 * index + channel] = WOOD_TINT[channel] * pixels[index];
    }
  }
  canvas.getContext('2d').putImageData(image, 0, 0);
}

/** Returns the camera service, with a CameraView that shows the rendered frames. */
export function createSimulatedCamera() {
  const standIn = createCameraStandIn();
  let renderers = {};
  let latestFrame = null;

  function CameraView({ style, ...standInProps }) {
    const canvasRef = useRef(null);
    useEffect(() => {
      const canvas = canvasRef.current;
      let drawnFrame = null;
      const timer = setInterval(() => {
        if (latestFrame !== drawnFrame) drawFrame(canvas, latestFrame);
        drawnFrame = latestFrame;
      }, REDRAW_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []);

    return (
      <View style={style}>
        <canvas ref={canvasRef} width={FRAME_WIDTH} height={FRAME_HEIGHT} style={CANVAS_STYLE} />
        <standIn.CameraView {...standInProps} />
      </View>
    );
  }

  /** Renders a frame and sends it to the app, unless the camera is off. */
  function captureFrame(timeS, pose, { surface, ...conditions }) {
    if (!standIn.switches.getValues().isRunning) return;
    renderers[surface] ??= createFrameRenderer({ surface });
    latestFrame = renderers[surface].renderFrame(timeS, pose, conditions);
    standIn.emitFrame(latestFrame);
  }

  /** Restarts the pixel noise from its seed. */
  function resetNoise() {
    renderers = {};
  }

  return { ...standIn, CameraView, captureFrame, resetNoise };
}
