// Runs several test files in one process, each as a suite.
import { createHook } from "node:async_hooks";
import { describe } from "node:test";

/**
 * Node's runner follows every promise with a hook, which takes a quarter of a server test's time. It
 * needs that only to put a test into its suite, and to blame a test for an uncaught error.
 */
function catchPromiseHook() {
  const hooks = Object.getPrototypeOf(createHook({}));
  const { enable } = hooks;
  return new Promise((resolve) => {
    hooks.enable = function () {
      hooks.enable = enable;
      resolve(this);
      return this.enable();
    };
  });
}

/** Without the hook, the runner would leave the test at fault waiting for ever. */
function giveUp(error) {
  console.error("An uncaught error ended this batch of tests:", error);
  process.exit(1);
}

/** `loaders` has a function for each file's name, which imports it. */
export async function runBatch(loaders) {
  const hook = catchPromiseHook();
  const loading = Object.entries(loaders).map(
    ([file, load]) => new Promise((done) => describe(file, () => load().finally(done))),
  );
  await Promise.all(loading);
  (await hook).disable();
  process.on("uncaughtException", giveUp).on("unhandledRejection", giveUp);
}
