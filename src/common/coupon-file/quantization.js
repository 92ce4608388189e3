// A weld is rounded to the files' precision before it is judged. Storing and sharing it are then lossless,
// so rounding can never change a verdict afterwards.

import { packGeometry, unpackGeometry } from './packedGeometry.js';
import { packPass, unpackPass } from './packedPass.js';

export function quantizeGeometry(geometry) {
  return unpackGeometry(packGeometry(geometry));
}

export function quantizePass(pass) {
  return unpackPass(packPass(pass));
}
