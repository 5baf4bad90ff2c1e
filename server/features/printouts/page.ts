import type { Cell, Printout } from "./tables";

const escape = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** Only a word too long for any column may be broken, so that one long name squeezes no other. */
const OVERLONG_WORD = /\S{21}/;

/** <bdi> keeps a right-to-left name from reordering its neighbours. */
export const toText = (text: string) =>
  `<bdi${OVERLONG_WORD.test(text) ? ' class="long"' : ""}>${escape(text)}</bdi>`;

const PAGE_STYLE = `
@page { margin: 14mm }
body { margin: 0; color: #000; font: 10pt/1.3 system-ui, sans-serif }
.long { overflow-wrap: anywhere }`;

export const toDocument = (title: string, style: string, body: string) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<style>${PAGE_STYLE}${style}</style>
</head>
<body>
${body}
</body>
</html>`;

const TABLE_STYLE = `
h1 { margin: 0; font-size: 20pt }
p { margin: 2pt 0 12pt; font-size: 13pt }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
tr { break-inside: avoid }
th, td { padding: 4pt 6pt; text-align: left; border-bottom: 0.5pt solid #999 }
th { font-size: 9pt; vertical-align: bottom; border-bottom: 1.5pt solid #000 }
td:first-child { font-weight: 700 }`;

const toCell = (cell: Cell) => `<td>${typeof cell === "string" ? toText(cell) : (cell ?? "")}</td>`;

/** A whole page for a printer, which repeats the table's head on each sheet. */
export const toPage = (eventName: string, { title, columns, rows }: Printout) =>
  toDocument(
    `${eventName}: ${title}`,
    TABLE_STYLE,
    `<h1>${escape(title)}</h1>
<p>${toText(eventName)}</p>
<table>
<thead><tr>${columns.map((column) => `<th>${escape(column)}</th>`).join("")}</tr></thead>
<tbody>
${rows.map((row) => `<tr>${row.map(toCell).join("")}</tr>`).join("\n")}
</tbody>
</table>`,
  );
