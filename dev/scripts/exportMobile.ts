// `npm run export:mobile`: the production entry point's iOS and Android bundles, in mobile/dist.
import { exportProject } from './expoCli';

// Hermes publishes no bytecode compiler for Linux on Arm.
const bytecodeArgs =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

// The app config requires an address. A native build embeds it, and a bundle does not.
const environment = { HONGPAN_API_URL: 'https://api.example.com' };

await exportProject('mobile', ['--platform', 'all', '--source-maps', ...bytecodeArgs], environment);
