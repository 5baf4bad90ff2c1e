// Runs several test files in one process, each as a suite.
import { createHook } from "node:async_hooks";
import { describe, test } from "node:test";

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

/** `loaders` has a function for each file's name, which imports it. */
export async function runBatch(loaders) {
  const hook = catchPromiseHook();
  const loading = Object.entries(loaders).map(
    ([file, load]) => new Promise((done) => describe(file, () => load().finally(done))),
  );
  await Promise.all(loading);
  (await hook).disable();
  // The runner can no longer tell whose an error is, but its stack can.
  const blame = (error) => void test("an uncaught error", () => Promise.reject(error));
  process.on("uncaughtException", blame).on("unhandledRejection", blame);
}
