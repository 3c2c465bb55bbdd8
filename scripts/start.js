import './install.js';
import { node } from './programs.js';

if (!(await node(['scripts/build-web.js']).exited)) {
  console.error('The web app could not be built, so only the API will answer.');
}

console.log('Starting the demo.');
// In this process, so that signals reach the server.
process.argv.splice(2, 0, 'demo');
await import('../server/cli.js');
