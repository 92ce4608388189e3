import './src/common/services/polyfills.js';
import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { createDeviceServices } from './src/common/services/deviceServices.js';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
