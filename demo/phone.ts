// The demo, open to the local network over plain HTTP, beside Expo's development server.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { startDemo } from './start';

const network = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === 'IPv4' && !entry.internal);
if (!network) throw new Error('This machine is on no network that a phone could share.');

const port = await startDemo({ host: '0.0.0.0', allowsPlainHttp: true });
const address = `http://${network.address}:${port}`;
console.log(`On the phone, the server address is ${address}. It is not encrypted: enter no real data.`);

const expo = spawn('npx expo start --go', {
  shell: true,
  cwd: 'mobile',
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_SERVER_ADDRESS: address, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
expo.on('exit', (code) => process.exit(code ?? 0));
