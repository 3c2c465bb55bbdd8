import { unescape } from 'node:querystring';

// The login ends at the last @, since a password may hold one too.
const WITH_LOGIN = /^(\w+:\/\/)([^:]*)(?::(.*))?@(.*)$/s;
const AT_IN_QUERY = /\?(?:[\w.]+=[^&]*&)*[\w.]+=[^&]*@/;

/** A % that begins no encoded character stands for itself. */
const decode = (text) =>
  text.replace(/(%[\da-f]{2})+/gi, (run) =>
    unescape(run).includes('\uFFFD') ? run : unescape(run),
  );

/** Percent-encodes an address's user and password, whether they were pasted as they are or encoded. */
export function encodeLogin(address) {
  const [, scheme, user, password, rest] = WITH_LOGIN.exec(address) ?? [];
  if (!scheme || (AT_IN_QUERY.test(address) && URL.canParse(address))) return address;
  const login = password === undefined ? [user] : [user, password];
  return `${scheme}${login.map((part) => encodeURIComponent(decode(part))).join(':')}@${rest}`;
}

/** Takes the password out of an address that `encodeLogin` has made. */
export function splitPassword(address) {
  const [, start, password, rest] = /^(\w+:\/\/[^:@/]*):([^@/]*)(@.*)$/.exec(address) ?? [];
  return start ? { address: start + rest, password: unescape(password) } : { address };
}
