import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createScene } from './client.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** Runs the program until it prints its address. If it exits first, rejects with its output. */
export async function startProcess(args, { env, nodeArgs = [], cli = CLI } = {}) {
  const child = spawn(process.execPath, [...nodeArgs, cli, ...args], {
    env: { ...process.env, ...env },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const address = /http:\/\/[\w.]+:\d+/.exec(chunk);
      if (address) resolve(address[0]);
    });
    exited.then(([code]) => reject(new Error(`Exited with ${code}: ${output}`)));
  });
  return {
    ...createScene(url),
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export const startDemoProcess = (...flags) =>
  startProcess(['demo', '--port', '0', '--empty', ...flags]);

/** Runs a command that ends by itself, and resolves to its exit `code` and `output`. */
export const runProgram = (args, env) =>
  new Promise((resolve) => {
    const options = { env: { ...process.env, ...env } };
    execFile(process.execPath, [CLI, ...args], options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });
