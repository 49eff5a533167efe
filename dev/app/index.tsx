import { App } from '@hongpan/mobile/App';
import { registerRootComponent } from 'expo';
import { DevMenu } from './DevMenu';
import { createDevServices, findDevApiUrl } from './devServices';

const services = createDevServices(findDevApiUrl());

function DevApp() {
  return (
    <App services={services}>
      <DevMenu services={services} />
    </App>
  );
}

registerRootComponent(DevApp);
