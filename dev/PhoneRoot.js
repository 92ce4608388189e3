// The development root on a phone: real sensors, camera and SQLite, with stand-in ads, billing and
// share server.

import { App } from '../src/App.js';
import { createDeviceServices } from '../src/common/services/deviceServices.js';
import { createDevShareClient } from './devShareClient.js';
import { createFakeAdGate } from './fakeAdGate.js';
import { createFakeBilling } from './fakeBilling.js';
import { FakeInterstitial } from './FakeInterstitial.js';

const services = {
  ...createDeviceServices(),
  adGate: createFakeAdGate(),
  billing: createFakeBilling(),
  shareClient: createDevShareClient(),
};

export function Root() {
  return (
    <>
      <App services={services} />
      <FakeInterstitial adGate={services.adGate} />
    </>
  );
}
