import { CommerceControls } from './CommerceControls.js';
import { ControlSection } from './controls.js';
import { PhoneControls } from './PhoneControls.js';
import { SharingControls } from './SharingControls.js';
import { StorageControls } from './StorageControls.js';

function openScenario(scenarioName) {
  window.location.search = scenarioName ? new URLSearchParams({ scenario: scenarioName }) : '';
}

export function ControlPanel({ preview, scenarioName }) {
  return (
    <aside className="control-panel" aria-label="Preview controls">
      <PhoneControls preview={preview} />
      <ControlSection
        title="Scenarios"
        description="Jump to any state of any screen. A scenario uses temporary data and leaves yours alone."
      >
        <label>
          Scenario
          <select value={scenarioName ?? ''} onChange={(event) => openScenario(event.target.value)}>
            <option value="">None: my own data</option>
            {Object.keys(preview.scenarios).map((name) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
      </ControlSection>
      <StorageControls preview={preview} />
      <SharingControls preview={preview} />
      <CommerceControls preview={preview} />
    </aside>
  );
}
