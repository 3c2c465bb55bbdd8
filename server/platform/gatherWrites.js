/** Sends what is written to a TCP socket during this tick in one system call. */
export function gatherWrites(socket) {
  if (socket.writableCorked) return;
  socket.cork();
  process.nextTick(() => socket.uncork());
}
