// Reports each failure as it comes, and ends on one line of counts. What the tests print is shown
// only beside a failure.
import { inspect } from "node:util";

const indent = (text) => text.trimEnd().replace(/^/gm, "    ");

function explain({ cause, message }) {
  // An assertion's stack opens with its difference, which its properties would only repeat.
  const text = cause?.code === "ERR_ASSERTION" ? cause.stack : inspect(cause ?? message);
  return text.replace(/\n +at .*\bnode:.*?( \{)?$/gm, "$1");
}

export default async function* report(events) {
  const titles = [];
  const counts = { passed: 0, failed: 0, skipped: 0 };
  let printed = "";

  for await (const { type, data } of events) {
    if (type === "test:start") titles.splice(data.nesting, Infinity, data.name);
    if (type === "test:stdout" || type === "test:stderr") printed += data.message;
    // Such as an error that was thrown after its test had ended.
    if (type === "test:diagnostic" && /^(Warning|Error):/.test(data.message)) {
      yield `\n${data.message}\n`;
    }
    if (type === "test:pass" && data.details.type !== "suite") {
      counts[data.skip || data.todo ? "skipped" : "passed"]++;
    }
    if (type === "test:fail" && data.details.error.failureType !== "subtestsFailed") {
      counts.failed++;
      const title = titles.slice(0, data.nesting + 1).join(" › ");
      yield `\n✖ ${title}\n${indent(explain(data.details.error))}\n`;
      if (printed) yield `  Printed before it:\n${indent(printed)}\n`;
      printed = "";
    }
    if (type === "test:pass" && data.nesting === 0) printed = "";
  }

  const summary = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
  yield `\nTests: ${summary.join(", ")}, in ${Math.round(process.uptime())} s\n`;
}
