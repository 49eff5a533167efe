import { createDevServices } from '@hongpan/dev/app/devServices';
import { createDevApi } from '@hongpan/dev/test/devApi';
import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';

const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;

/** This worker's dev server. Its feed is paused, so a test sets each price. */
export const api = createDevApi(process.env.DEV_SERVER_URLS.split(' ')[workerIndex]);

/** Renders the whole app against the dev server, opened at the deep link `path`. */
export function renderApp({ path = '', services = {} } = {}) {
  Linking.getInitialURL = () => Promise.resolve(`hongpan://${path}`);
  return render(<App services={{ ...createDevServices(api.url), ...services }} />);
}
