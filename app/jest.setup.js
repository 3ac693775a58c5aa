const { clearInterval, clearTimeout, setInterval, setTimeout } = require('node:timers');
const { timeoutManager } = require('@tanstack/react-query');

// A phone has no Buffer, and libraries that see one take the platform for Node.
delete globalThis.Buffer;

// React Query's five-minute cache timers outlive the app. Unreferenced, they let Jest exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
