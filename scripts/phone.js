import { expo, node } from './programs.js';

const demo = node(['scripts/start.js', '--lan', ...process.argv.slice(2)], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
demo.stdout.pipe(process.stdout);

const port = await new Promise((resolve) => {
  demo.stdout.on('data', (line) => {
    const address = /running at http:\S+:(\d+)/.exec(line);
    if (address) resolve(address[1]);
  });
  demo.exited.then(() => resolve(null));
});
if (!port) process.exit(1);

// Expo Go on an iPhone wants the command line signed in to its own account, which takes Expo's
// servers. `whoami` calls them only for someone who has signed in.
const isSignedIn = await expo(['whoami'], {
  env: { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '0' },
  stdio: 'ignore',
}).exited;
console.log(
  isSignedIn
    ? 'You are signed in to Expo. On an iPhone, sign in to Expo Go with the same account.'
    : 'Expo runs offline. For Expo Go on an iPhone, first run: cd app && npx expo login',
);
console.log("Starting Expo. Scan its code with a phone that is on this computer's network.");
const env = { EXPO_PUBLIC_API_PORT: port, EXPO_OFFLINE: isSignedIn ? '0' : '1' };
const bundler = expo(['start'], { env });
const succeeded = await Promise.race([demo.exited, bundler.exited]);
for (const program of [demo, bundler]) program.kill();
process.exitCode = succeeded ? 0 : 1;
