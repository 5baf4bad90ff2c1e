// Just enough WebDriver for WebKitGTK, the engine of Safari, which Playwright can't drive.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

const PATIENCE_MS = 60_000;

/** Tries again until the page is ready for it. */
async function patiently<Result>(attempt: () => Promise<Result>) {
  for (const end = Date.now() + PATIENCE_MS; ; await sleep(100)) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > end) throw error;
    }
  }
}

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** Runs in the page. Screens further down the stack, and under a sheet, don't count. */
const FIND = `
  const [selector, pattern] = arguments;
  const top = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document;
  const found = [...top.querySelectorAll(selector)].find((element) =>
    element.checkVisibility() && !element.matches("[aria-disabled=true]") &&
    new RegExp(pattern).test(element.getAttribute("aria-label") ?? element.textContent));
  if (!found) throw new Error("Nothing matches " + pattern + " in: " + document.body.innerText);
  return found;`;

const CHECK_REACH = `
  const [element] = arguments;
  element.scrollIntoView({ block: "nearest" });
  const { x, y, width, height } = element.getBoundingClientRect();
  const isMoving = document.getAnimations().some(({ effect }) => effect.target.contains(element));
  if (isMoving || !element.contains(document.elementFromPoint(x + width / 2, y + height / 2)))
    throw new Error("Out of reach: " + element.outerHTML);`;

export async function openWebKit() {
  const port = await freePort();
  const driver = spawn("xvfb-run", ["-a", "WebKitWebDriver", `--port=${port}`], {
    detached: true,
    stdio: "ignore",
    env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: "1", NO_AT_BRIDGE: "1" },
  });
  await once(driver, "spawn").catch((cause) => {
    throw new Error("This needs Debian's webkit2gtk-driver, xvfb and xauth.", { cause });
  });
  driver.unref();
  // The display, the driver and the browser are one process group.
  process.once("exit", () => driver.exitCode === null && process.kill(-driver.pid!));

  let base = `http://127.0.0.1:${port}/session`;
  async function send<Value>(path: string, body?: object, method = body ? "POST" : "GET") {
    const response = await fetch(base + path, { method, body: JSON.stringify(body) });
    const { value } = (await response.json()) as { value: Value };
    if (!response.ok) throw new Error(`${path}: ${JSON.stringify(value)}`);
    return value;
  }
  const capabilities = { alwaysMatch: { proxy: { proxyType: "direct" } } };
  base += `/${(await patiently(() => send<{ sessionId: string }>("", { capabilities }))).sessionId}`;
  await send("/window/rect", { width: 500, height: 900 });

  const run = <Value>(script: string, ...args: unknown[]) =>
    send<Value>("/execute/sync", { script, args });
  const find = (selector: string, { source }: RegExp) =>
    patiently(() => run<Record<string, string>>(FIND, selector, source));

  /** WebDriver's own click takes no time, and so misses what WebKit does between down and up. */
  async function click(selector: string, name: RegExp) {
    const origin = await patiently(async () => {
      const element = await find(selector, name);
      await run(CHECK_REACH, element);
      return element;
    });
    const actions = [
      { type: "pointerMove", origin, x: 0, y: 0 },
      { type: "pointerDown", button: 0 },
      { type: "pause", duration: 80 },
      { type: "pointerUp", button: 0 },
      { type: "pause", duration: 80 },
    ];
    await send("/actions", { actions: [{ type: "pointer", id: "mouse", actions }] });
  }

  return {
    visit: (url: string) => send("/url", { url }),
    see: (text: RegExp) => find("*", text),
    tap: (name: RegExp) => click("[role=button]", name),
    /** Clicks the field and presses keys, without clearing it first. */
    async type(label: RegExp, text: string) {
      await click("input", label);
      const actions = [...text].flatMap((value) => [
        { type: "keyDown", value },
        { type: "keyUp", value },
      ]);
      await send("/actions", { actions: [{ type: "key", id: "keyboard", actions }] });
    },
    valueOf: async (label: RegExp) => run("return arguments[0].value", await find("input", label)),
    close: () => send("", undefined, "DELETE"),
  };
}
