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

console.log("Starting Expo. Scan its code with a phone that is on this computer's network.");
const bundler = expo(['start'], { env: { EXPO_PUBLIC_API_PORT: port } });
const succeeded = await Promise.race([demo.exited, bundler.exited]);
for (const program of [demo, bundler]) program.kill();
process.exitCode = succeeded ? 0 : 1;
