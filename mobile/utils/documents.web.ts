import type { TextFile } from "../../core/contracts/standings";

const ID = "printout";

const IN_PLACE_OF_THE_APP = `
#${ID} { display: none }
@media print {
  html, body { height: auto; overflow: visible; background: none; color-scheme: light }
  body > * { display: none !important }
  body > #${ID} { display: block !important }
}`;

/**
 * Prints the app's own page, with `html` in the app's place. Asked to print a frame, several
 * browsers on iOS print the page around it.
 */
export async function printPage(html: string) {
  document.getElementById(ID)?.remove();
  const page = new DOMParser().parseFromString(html, "text/html");
  const printout = Object.assign(document.createElement("div"), { id: ID });
  // The shadow keeps the printout's styles off the app, but margins of the paper don't work in it.
  const paper = page.querySelector("style")?.textContent.match(/@page[^}]*}/g) ?? [];
  const textContent = [IN_PLACE_OF_THE_APP, ...paper].join("\n");
  printout.append(Object.assign(document.createElement("style"), { textContent }));
  printout.attachShadow({ mode: "open" }).append(page.documentElement);
  document.body.append(printout);
  // Phones draw the preview after `print()` has returned, and again for each change of printer.
  addEventListener("pointerdown", () => printout.remove(), { once: true, capture: true });
  print();
}

async function save({ fileName, content }: TextFile, type: string) {
  const href = URL.createObjectURL(new Blob([content], { type: `${type};charset=utf-8` }));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const saveCsv = (file: TextFile) => save(file, "text/csv");
export const saveText = (file: TextFile) => save(file, "text/plain");
