import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { parseArgs } from 'node:util';

const PREVIEW_PORT = 8081;

const { values: options } = parseArgs({
  options: {
    'sample-data': { type: 'boolean', default: false },
    localhost: { type: 'boolean', default: false },
  },
});
const hasServer = Boolean(process.env.DATABASE_URL);
const serverPort = process.env.PORT ?? '3000';

function createAppCommand(): ConcurrentlyCommandInput {
  const hasDisplay =
    process.platform !== 'linux' || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);
  const hostType = options.localhost ? 'localhost' : 'lan';
  return {
    name: 'app',
    command: `expo start --dev-client --host ${hostType} --port ${PREVIEW_PORT}`,
    cwd: 'apps/mobile/dev',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: hasDisplay ? '0' : '1',
      EXPO_PUBLIC_DEV_SERVER_PORT: hasServer ? serverPort : '',
      EXPO_PUBLIC_SAMPLE_DATA: options['sample-data'] ? '1' : '',
    },
  };
}

function createServerCommand(): ConcurrentlyCommandInput {
  return {
    name: 'server',
    command: 'node --import tsx dev/main.ts',
    cwd: 'apps/server',
    env: {
      HOST: options.localhost ? '127.0.0.1' : '0.0.0.0',
      PORT: serverPort,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    },
  };
}

console.log(`Preview: http://localhost:${PREVIEW_PORT}`);
console.log(
  'Device: real on a phone. The preview fakes biometrics, reminders, haptics and pickers, and does not encrypt its database.',
);
console.log(
  hasServer
    ? `Server: http://localhost:${serverPort}, on the database at DATABASE_URL`
    : 'Server: none, so the AI guide and subscriptions are fakes (set DATABASE_URL to start it)',
);
if (options['sample-data']) console.log('Sample data: added if the app’s database is empty');

// `raw` gives Expo the terminal, which it needs for its QR code and keyboard commands.
const { result } = concurrently(
  hasServer ? [createAppCommand(), createServerCommand()] : [createAppCommand()],
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);
await result.catch(() => {
  process.exitCode = 1;
});
