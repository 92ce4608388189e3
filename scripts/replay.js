// Feeds a recording to the tracker in time order, and prints one pose per frame, or per IMU sample when
// the recording has no frames.

import { createTracker } from '../src/common/tracking/tracker.js';
import { runCommand } from './lib/command.js';
import { readRecording } from './lib/recording.js';

const HEADER = 't_s,x_mm,y_mm,z_mm,qw,qx,qy,qz,source';

function formatRow(timeS, { position, orientation }, source) {
  const { w, x, y, z } = orientation;
  const positionCells = position.toArray().map((value) => value.toFixed(4));
  const orientationCells = [w, x, y, z].map((value) => value.toFixed(8));
  return [timeS, ...positionCells, ...orientationCells, source].join(',');
}

function replaySamples(tracker, samples) {
  return samples.map((sample) => {
    tracker.addImuSample(sample);
    return formatRow(sample.timeS, tracker.state, tracker.state.source);
  });
}

function replayFrames(tracker, samples, frames) {
  let sampleIndex = 0;
  return frames.map((frame) => {
    while (sampleIndex < samples.length && samples[sampleIndex].timeS <= frame.timeS) {
      tracker.addImuSample(samples[sampleIndex++]);
    }
    tracker.addFrame(frame);
    return formatRow(frame.timeS, tracker.getFramePose(), tracker.state.source);
  });
}

runCommand('npm run replay -- <recording_directory>', (directory) => {
  const { surface, gyroBias, samples, frames } = readRecording(directory);
  const tracker = createTracker({ surface, gyroBias, assumedHeightMm: null });
  const rows = frames.length > 0 ? replayFrames(tracker, samples, frames) : replaySamples(tracker, samples);
  return [HEADER, ...rows].join('\n');
});
