const PARENT_CHECK_MS = 100;

/** SIGHUP comes when the terminal is closed, and SIGBREAK from Ctrl-Break on Windows. */
const SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP", "SIGBREAK"];

/**
 * Calls `stop` once, however often and in whichever way the process is asked to end. The function
 * that it returns is one more way.
 */
export function onStopRequest(stop: () => unknown) {
  let asked = false;
  function ask() {
    if (asked) return;
    asked = true;
    stop();
  }

  for (const signal of SIGNALS) process.on(signal, ask);

  // npm hands a signal to the shell that it started, which dies without passing it on.
  if (["start", "venue", "demo", "npx"].includes(process.env.npm_lifecycle_event ?? "")) {
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && ask(), PARENT_CHECK_MS).unref();
  }
  return ask;
}
