// A closed page runs nothing, and an open one has its socket.
export const startBackgroundPoll = () => {};
export const stopBackgroundPoll = () => {};
