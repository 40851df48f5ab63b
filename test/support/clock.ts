/** Timers and the date move only when the test moves them. Rendering and the network carry on. */
export async function withClockStopped(work) {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  });
  try {
    await work();
  } finally {
    jest.useRealTimers();
  }
}
