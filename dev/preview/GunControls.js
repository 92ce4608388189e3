import './gunControls.css';
import { useSyncExternalStore } from 'react';
import { selectWeldSetup } from '../../src/common/store/setupSlice.js';
import { getJointAxes } from '../../src/common/tracking/torch/grip.js';
import { formatPercent, formatShopLength } from '../../src/common/units/format.js';
import { WELDER_PROFILES } from '../scripted-welder/welderProfiles.js';
import { getIdealAdjustments, MANUAL_ADJUSTMENTS } from '../simulated-phone/manualWelder.js';
import { useSwitches } from '../useSwitches.js';
import { ControlSection, SelectControl } from './controls.js';

const WELDERS = {
  manual: 'You, with keys or mouse',
  ...Object.fromEntries(
    Object.entries(WELDER_PROFILES).map(([name, { label }]) => [name, `Script: ${label}`]),
  ),
};

function formatAngleOffset(offsetDeg) {
  return offsetDeg === 0 ? 'Target' : `${offsetDeg > 0 ? '+' : ''}${offsetDeg}°`;
}

const SLIDERS = {
  speedRatio: { label: 'Speed', formatValue: formatPercent },
  travelOffsetDeg: { label: 'Push angle', formatValue: formatAngleOffset },
  workOffsetDeg: { label: 'Work angle', formatValue: formatAngleOffset },
  stickoutIn: { label: 'Stickout', formatValue: (lengthIn) => formatShopLength(lengthIn, 'in').text },
};

function AdjustmentSlider({ name, adjustments }) {
  const value = useSwitches(adjustments)[name];
  const { label, formatValue } = SLIDERS[name];
  const { min, max, step, keys } = MANUAL_ADJUSTMENTS[name];
  return (
    <label className="adjustment">
      {label}
      <span className="adjustment-keys">
        <kbd>{keys[0]}</kbd>
        <kbd>{keys[1]}</kbd>
      </span>
      <input
        type="range"
        aria-label={label}
        {...{ min, max, step, value }}
        onChange={(event) => adjustments.setValues({ [name]: event.target.valueAsNumber })}
      />
      <span className="adjustment-value">{formatValue(value)}</span>
    </label>
  );
}

function getDirectionKeys(setup) {
  const { travel } = getJointAxes(setup);
  if (travel.y > 0) return { travelKeys: ['↑'], weaveKeys: ['←', '→'] };
  return { travelKeys: [travel.x > 0 ? '→' : '←'], weaveKeys: ['↑', '↓'] };
}

function LegendEntry({ keys, title, children }) {
  return (
    <>
      <dt>
        {keys.map((key) => (
          <kbd key={key}>{key}</kbd>
        ))}
      </dt>
      <dd>
        <strong>{title}</strong> {children}
      </dd>
    </>
  );
}

/** Names the keys for the open weld, or for the one that Setup would start. */
function KeyLegend({ store }) {
  const getSetup = () => store.getState().weld.setup ?? selectWeldSetup(store.getState());
  const { travelKeys, weaveKeys } = getDirectionKeys(useSyncExternalStore(store.subscribe, getSetup));
  return (
    <dl className="key-legend">
      <LegendEntry keys={['Space']} title="Hold to weld.">
        At the end, stop travelling, and let go when the app says so.
      </LegendEntry>
      <LegendEntry keys={travelKeys} title="Hold to travel.">
        W, A, S and D work too.
      </LegendEntry>
      <LegendEntry keys={weaveKeys} title="Weave,">
        if the pass asks for it. Hold each in turn for just under a second.
      </LegendEntry>
      <LegendEntry keys={['Mouse']} title="Freehand.">
        Press the trigger and drag slowly, level with the pace marker.
      </LegendEntry>
    </dl>
  );
}

export function GunControls({ preview }) {
  const { switches, adjustments } = preview.phone;
  const { isClockHeld } = useSwitches(switches);
  return (
    <div className="gun-controls">
      <ControlSection
        title="Hold the gun"
        description="A simulated phone feeds the app's real tracker. Start a weld: it takes the grip and does the touch-off for you."
      >
        {isClockHeld && (
          <button className="clock-notice" onClick={() => switches.setValues({ isClockHeld: false })}>
            This scenario has paused the phone. Click to carry on.
          </button>
        )}
        <div className="gun-columns">
          <KeyLegend store={preview.store} />
          <div>
            <SelectControl label="Welder" switches={switches} name="welder" options={WELDERS} />
            {Object.keys(SLIDERS).map((name) => (
              <AdjustmentSlider key={name} name={name} adjustments={adjustments} />
            ))}
            <button onClick={() => adjustments.setValues(getIdealAdjustments())}>
              Reset to ideal technique
            </button>
          </div>
        </div>
      </ControlSection>
    </div>
  );
}
