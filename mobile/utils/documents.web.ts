import type { TextFile } from "../../core/contracts/standings";

const FRAME_ID = "printout";

/** Prints from a hidden frame, which no pop-up blocker stops and in which no script can run. */
export async function printPage(html: string) {
  // Some browsers print after `print()` has returned, so a frame stays until the next replaces it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), { id: FRAME_ID, srcdoc: html });
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export async function saveCsv({ fileName, content }: TextFile) {
  const href = URL.createObjectURL(new Blob([content], { type: "text/csv;charset=utf-8" }));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
