// The development root in a browser. Query parameters: `scenario=<name>` runs a scenario on temporary
// data, and `frame=off` lets the app fill the window.

import './preview.css';
import { useState } from 'react';
import { App } from '../../src/App.js';
import { FakeInterstitial } from '../FakeInterstitial.js';
import { SCENARIOS } from '../scenarios/allScenarios.js';
import { ControlPanel } from './ControlPanel.js';
import { createPreview } from './createPreview.js';

const query = new URLSearchParams(window.location.search);
const scenarioName = query.get('scenario');
const hasFrame = query.get('frame') !== 'off';

const preview = createPreview({ isPersistent: !scenarioName });
const appMount = Promise.withResolvers();

async function runScenario() {
  await appMount.promise;
  if (!scenarioName) return;
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) throw new Error(`Unknown scenario "${scenarioName}"`);
  if (!scenario.isFirstLaunch) await preview.skipFirstLaunch();
  await scenario.run(preview);
}

window.hoodtime = Object.assign(preview, { scenarios: SCENARIOS, ready: runScenario() });

export function Root() {
  const [isConnected, setIsConnected] = useState(false);

  function handleReady(app) {
    preview.connectApp(app);
    setIsConnected(true);
    appMount.resolve();
  }

  return (
    <div className={hasFrame ? 'preview framed' : 'preview'}>
      <div className="app-frame" data-testid="app-frame">
        <App services={preview.services} onReady={handleReady} />
        <FakeInterstitial adGate={preview.services.adGate} />
      </div>
      {hasFrame && isConnected && <ControlPanel preview={preview} scenarioName={scenarioName} />}
    </div>
  );
}
