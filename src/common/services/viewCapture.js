import { Buffer } from 'buffer';
import { captureRef } from 'react-native-view-shot';
import { createTaskQueue } from '../taskQueue.js';

/** On iOS, `useRenderInContext` draws the view's own layers, so it need not be on screen. */
const CAPTURE_OPTIONS = { format: 'png', result: 'base64', useRenderInContext: true };

/** On Android, concurrent captures write to one static buffer from different threads. */
const enqueueCapture = createTaskQueue();

export const viewCapture = {
  /** Returns a laid-out view as PNG bytes, at the screen's density. The view needs `collapsable={false}`. */
  async capturePng(view) {
    return Buffer.from(await enqueueCapture(() => captureRef(view, CAPTURE_OPTIONS)), 'base64');
  },
};
