const PARENT_CHECK_MS = 100;

/** Calls `stop` once, however often and in whichever way the process is asked to end. */
export function onStopRequest(stop: () => unknown) {
  let asked = false;
  function ask() {
    if (!asked) stop();
    asked = true;
  }

  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, ask);

  // npm hands a signal to the shell that it started, which dies without passing it on.
  if (["start", "demo", "npx"].includes(process.env.npm_lifecycle_event ?? "")) {
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && ask(), PARENT_CHECK_MS).unref();
  }
}
