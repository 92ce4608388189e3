import { Buffer } from 'buffer';
import { captureRef } from 'react-native-view-shot';

export const viewCapture = {
  /** Returns a laid-out view as PNG bytes, at the screen's density. On Android it needs `collapsable={false}`. */
  async capturePng(view) {
    return Buffer.from(await captureRef(view, { format: 'png', result: 'base64' }), 'base64');
  },
};
