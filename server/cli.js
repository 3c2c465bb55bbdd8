#!/usr/bin/env node
import { SetupError } from '#platform/setupError.js';
import { rerunWithSettingsFile } from './live/settingsFile.js';

const USAGE = `Usage: activity-group-events <command>

  demo [--port 3000] [--data DIR | --memory | --database URL] [--empty] [--lan]
                          try it out, with sample groups and stand-ins for mail and cards
  serve                   run it live, on PostgreSQL and SMTP, set by environment variables

With the environment of serve, or else with /etc/activity-group-events.env:
  check                   try the database, the mail server and PUBLIC_URL, and name each fault
  backup FOLDER           dump the database into the folder, and keep the newest 10 dumps
  remove-group ID         delete a group, and cancel and refund what it has upcoming
  suspend ID | EMAIL      sign a person out and keep them out
  unsuspend ID | EMAIL    let them sign in again`;

// Loaded on demand, so that a live server never imports a stand-in.
const COMMANDS = {
  demo: './demo/command.js',
  serve: './live/serve.js',
  check: './live/check/index.js',
  backup: './live/backup.js',
  'remove-group': './live/operator.js',
  suspend: './live/operator.js',
  unsuspend: './live/operator.js',
};

const [name, ...args] = process.argv.slice(2);
if ([name, ...args].some((word) => word === '--help' || word === '-h')) {
  console.log(USAGE);
  process.exit(0);
}
if (!Object.hasOwn(COMMANDS, name)) {
  console.error(USAGE);
  process.exit(1);
}

function explain(error) {
  if (error.code?.startsWith('ERR_PARSE_ARGS')) return `${error.message}\n\n${USAGE}`;
  if (error.code === 'EADDRINUSE') {
    const setting = name === 'demo' ? '--port' : 'PORT';
    return `Port ${error.port} is in use. Stop what is using it, or choose another with ${setting}.`;
  }
  return error instanceof SetupError || error.syscall ? error.message : error;
}

try {
  if (name !== 'demo' && name !== 'serve') rerunWithSettingsFile();
  const { run } = await import(COMMANDS[name]);
  await run(args, name);
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
