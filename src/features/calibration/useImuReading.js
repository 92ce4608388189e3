import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';

const RENDER_INTERVAL_S = 1 / 25;

/**
 * Feeds the motion sensors to one `createProcessor()` while the component is mounted.
 * Returns the latest result of its `addSample`, or `initialReading` before the first sample.
 */
export function useImuReading(createProcessor, initialReading) {
  const { motionSensors } = useServices();
  const [reading, setReading] = useState(initialReading);

  useEffect(() => {
    const processor = createProcessor();
    let renderTimeS = -Infinity;
    return motionSensors.subscribe((sample) => {
      const nextReading = processor.addSample(sample);
      if (sample.timeS - renderTimeS < RENDER_INTERVAL_S) return;
      renderTimeS = sample.timeS;
      setReading(nextReading);
    });
  }, [createProcessor, motionSensors]);

  return reading;
}
