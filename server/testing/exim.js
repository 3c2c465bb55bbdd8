import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eventually } from './eventually.js';
import { freePort } from './freePort.js';
import { findExim } from './programs.js';

const NOBODY = 65534;

// Exim's own limits, with no queue run and no way out: it has no router for any other domain.
const configuration = ({ folder, port, uid, gid }) => `
primary_hostname = localhost
exim_user = ${uid}
exim_group = ${gid}
deliver_drop_privilege
keep_environment =
spool_directory = ${folder}/spool
log_file_path = ${folder}/%slog
local_interfaces = 127.0.0.1
daemon_smtp_ports = ${port}
tls_advertise_hosts =
acl_smtp_rcpt = recipients

begin acl
recipients:
  require message = relay not permitted
          domains = example.com
  accept

begin routers
everyone:
  driver = accept
  domains = example.com
  transport = mailbox

begin transports
mailbox:
  driver = appendfile
  directory = ${folder}/mail
  maildir_format
  envelope_to_add
`;

/** A real Exim on loopback, which delivers mail for example.com into a folder of its own. */
export async function startExim() {
  const [folder, port] = [await mkdtemp(join(tmpdir(), 'exim-')), await freePort()];
  const isRoot = process.getuid() === 0;
  const [uid, gid] = isRoot ? [NOBODY, NOBODY] : [process.getuid(), process.getgid()];
  const file = join(folder, 'exim.conf');
  await writeFile(file, configuration({ folder, port, uid, gid }));
  await chown(folder, uid, gid);
  const exim = spawn(findExim(), ['-C', file, '-bdf'], { uid, gid, stdio: 'ignore' });
  const exited = once(exim, 'exit');
  const stop = async () => {
    exim.kill();
    await exited;
    await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  };
  await eventually(async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'data').finally(() => socket.destroy());
  }).catch((error) => stop().then(() => Promise.reject(error)));

  return {
    url: `smtp://127.0.0.1:${port}`,
    /** The recipient of each mail that has been delivered. */
    async delivered() {
      const mailbox = join(folder, 'mail', 'new');
      const mails = (await readdir(mailbox)).map((name) => readFile(join(mailbox, name), 'utf8'));
      return (await Promise.all(mails)).map((mail) => /^Envelope-to: (.*)/m.exec(mail)[1]);
    },
    stop,
  };
}
