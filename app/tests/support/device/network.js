const { fetch, server, WebSocket } = global.outside;

const BOUNDARY = 'stand-in-boundary';

function multipart(parts, files) {
  const chunks = parts.flatMap(({ headers, uri, string }) => {
    const lines = Object.entries(toObject(headers)).map(([name, value]) => `${name}: ${value}\r\n`);
    return [`--${BOUNDARY}\r\n${lines.join('')}\r\n`, uri ? files.get(uri) : string, '\r\n'];
  });
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

// Android's module takes headers as pairs, and iOS's as an object.
const toObject = (headers) => (Array.isArray(headers) ? Object.fromEntries(headers) : headers);

/** React Native's own XMLHttpRequest and WebSocket run on these, which use real connections. */
export function networkModules(device, { emit, signal }) {
  const sockets = new Map();
  let lastRequestId = 0;

  function allowed(url) {
    if (url.replace(/^ws/, 'http').startsWith(`${server.url}/`)) return url;
    device.faults.push(`A request to another host: ${url}`);
    throw new Error('Only the server may be called');
  }

  async function request(id, { method, url, headers, data }) {
    try {
      const form = data?.formData;
      const sent = new Headers(toObject(headers));
      if (form) sent.set('content-type', `multipart/form-data; boundary=${BOUNDARY}`);
      const body = form ? multipart(form, device.files) : data?.string;
      const reply = await fetch(allowed(url), { method, headers: [...sent], body, signal });
      const text = await reply.text();
      emit('didReceiveNetworkResponse', [id, reply.status, Object.fromEntries(reply.headers), url]);
      emit('didReceiveNetworkData', [id, text]);
      emit('didCompleteNetworkResponse', [id, null]);
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, error.message, false]);
    }
  }

  const sendRequest = {
    ios(query, onStart) {
      onStart(++lastRequestId);
      request(lastRequestId, query);
    },
    android: (method, url, id, headers, data) => request(id, { method, url, headers, data }),
  }[device.platform];

  function connect(url, _protocols, _options, id) {
    if (signal.aborted) return;
    // Both platforms send the server's own address as the origin.
    const socket = new WebSocket(allowed(url), { origin: server.url })
      .on('open', () => emit('websocketOpen', { id, protocol: '' }))
      .on('message', (data) => emit('websocketMessage', { id, type: 'text', data: `${data}` }))
      .on('close', (code, reason) => emit('websocketClosed', { id, code, reason: `${reason}` }))
      .on('error', ({ message }) => emit('websocketFailed', { id, message }));
    sockets.set(id, socket);
  }
  signal.addEventListener('abort', () => sockets.forEach((socket) => socket.terminate()));

  return {
    // NetInfo's check of the server.
    fetch: (url, { method }) =>
      new Promise((resolve, reject) => {
        fetch(allowed(url), { method, signal }).then(
          resolve,
          (error) => signal.aborted || reject(error),
        );
      }),
    Networking: { sendRequest, abortRequest() {} },
    WebSocketModule: {
      connect,
      send: (text, id) => sockets.get(id).send(text),
      close: (code, reason, id) => sockets.get(id).close(code, reason),
    },
    RNCNetInfo: {
      configure() {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
    },
  };
}
