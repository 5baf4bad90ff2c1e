// Fetches the parts of the app that tools/build.ts names in the page, through bad Wi-Fi.

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 5000;
/** After this long another download races the first, which may never end. It doubles each time. */
const STALLED_MS = 20_000;

/** None in development, where the bundler serves what is imported. */
const filesOf = (chunk: string) =>
  document.querySelector<HTMLMetaElement>(`meta[name=chunk-${chunk}]`)?.content.split(" ") ?? [];

/** An upgraded server no longer has this page's files. No form is open yet, as none has loaded. */
async function reloadIfReplaced(file: string) {
  const page = await (await fetch("/", { cache: "no-store" })).text();
  // A Wi-Fi portal's page is no upgrade.
  if (page.includes("/_expo/") && !page.includes(file)) location.reload();
}

function runScript(file: string, onTrouble: () => void) {
  return new Promise<void>((resolve) => {
    let [failures, stalls, timer] = [0, 0, 0];
    let isDone = false;

    function tryAgainIn(ms: number, first?: () => void) {
      clearTimeout(timer);
      timer = window.setTimeout(() => {
        first?.();
        attempt();
      }, ms);
    }

    function attempt() {
      const script = document.createElement("script");
      // At the same address, a browser would only wait for the download that has stalled.
      script.src = stalls ? `${file}?try=${stalls}` : file;
      script.onload = () => {
        isDone = true;
        clearTimeout(timer);
        resolve();
      };
      script.onerror = () => {
        script.remove();
        if (isDone) return;
        onTrouble();
        reloadIfReplaced(file).catch(() => {});
        tryAgainIn(Math.min(FIRST_RETRY_MS * 2 ** failures++, LAST_RETRY_MS));
      };
      document.head.append(script);
      tryAgainIn(STALLED_MS * 2 ** stalls, () => {
        stalls += 1;
        onTrouble();
      });
    }
    attempt();
  });
}

/** Keeps trying until the chunk is there. Its modules can then be imported with no network. */
export const fetchChunk = (chunk: "screens" | "later", onTrouble = () => {}) =>
  Promise.all(filesOf(chunk).map((file) => runScript(file, onTrouble)));
