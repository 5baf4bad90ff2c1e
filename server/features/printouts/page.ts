import type { Cell, Printout } from "./tables";

const escape = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const STYLE = `
@page { margin: 14mm }
body { margin: 0; color: #000; font: 10pt/1.3 system-ui, sans-serif }
h1 { margin: 0; font-size: 20pt }
p { margin: 2pt 0 12pt; font-size: 13pt }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
tr { break-inside: avoid }
th, td { padding: 4pt 6pt; text-align: left; border-bottom: 0.5pt solid #999 }
th { font-size: 9pt; vertical-align: bottom; border-bottom: 1.5pt solid #000 }
td:first-child { font-weight: 700 }
h1, p, bdi { overflow-wrap: anywhere }`;

// <bdi> keeps a right-to-left name from reordering its neighbours.
const toCell = (cell: Cell) =>
  `<td>${typeof cell === "string" ? `<bdi>${escape(cell)}</bdi>` : (cell ?? "")}</td>`;

/** A whole page for a printer, which repeats the table's head on each sheet. */
export const toPage = (eventName: string, { title, columns, rows }: Printout) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(`${eventName}: ${title}`)}</title>
<style>${STYLE}</style>
</head>
<body>
<h1>${escape(title)}</h1>
<p>${escape(eventName)}</p>
<table>
<thead><tr>${columns.map((column) => `<th>${escape(column)}</th>`).join("")}</tr></thead>
<tbody>
${rows.map((row) => `<tr>${row.map(toCell).join("")}</tr>`).join("\n")}
</tbody>
</table>
</body>
</html>`;
