import assert from "node:assert/strict";
import { test } from "node:test";
import type { Endpoint } from "../../core/contracts/endpoint";
import { errorReplySchema } from "../../core/contracts/errors";
import { seededDraw, shuffled } from "../../core/pairing/testing/random";
import type { Reply } from "../testing/exchange";
import { type Path, odditiesOf, withField } from "./oddities";
import { useScenes } from "./scene";
import { calls, make } from "./table";

/** Set both to search further. Every oddity that a contract lets through is always sent. */
const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const MALFORMED_PER_CALL = Number(process.env.BAD_INPUT_RUNS ?? 40);

const parts = ["params", "query", "body"] as const;
type Part = (typeof parts)[number];

interface Oddity {
  part: Part;
  path: Path;
  value: unknown;
  malformed: boolean;
}

/** An address carries well-formed text of a few kilobytes, and nothing else. */
const fitsInAddress = ([path, value]: [Path, unknown]) =>
  path.length > 0 &&
  ["string", "number"].includes(typeof value) &&
  !/\p{Surrogate}/u.test(String(value));

function odditiesFor(endpoint: Endpoint, valid: Partial<Record<Part, unknown>>) {
  const all = parts.flatMap((part): Oddity[] => {
    const schema = endpoint[part];
    if (!schema) return [];
    return odditiesOf(schema, valid[part])
      .filter((oddity) => part === "body" || fitsInAddress(oddity))
      .map(([path, odd]) => {
        const value = part === "body" ? odd : String(odd);
        const sent = withField(valid[part], path, value) ?? {};
        const isHuge = Array.isArray(value) && value.length > 1000;
        return { part, path, value, malformed: isHuge || !schema.safeParse(sent).success };
      });
  });
  const malformed = shuffled(
    all.filter((each) => each.malformed),
    seededDraw(SEED),
  );
  return [...malformed.slice(0, MALFORMED_PER_CALL), ...all.filter((each) => !each.malformed)];
}

async function assertAnswered(response: Reply, { part, path, value, malformed }: Oddity) {
  const text = await response.text();
  const story = `${[part, ...path].join(".")} = ${JSON.stringify(value)?.slice(0, 60)}: ${text.slice(0, 200)}`;
  assert.ok(response.status < 500, story);
  if (response.ok) return assert.ok(!malformed || (part === "params" && value === ""), story);
  const { error } = errorReplySchema.parse(JSON.parse(text));
  // A malformed path may be that of no call at all.
  if (!malformed || part === "params") return;
  assert.match(error.code, /^(invalid|tooLarge)$/, story);
  assert.ok(error.field && error.message.startsWith(`${error.field}: `), story);
}

test("odd input to any call is taken, or refused with its field named", async (t) => {
  const setScene = await useScenes(t, "open");
  const reads = calls.filter(({ endpoint }) => endpoint.method === "GET");

  for (const { name, endpoint, may, at, request } of calls) {
    if (!parts.some((part) => endpoint[part])) continue;
    await t.test(name, async () => {
      const start = async () => {
        const scene = await setScene(at);
        return { scene, valid: await request(scene), changed: false };
      };
      let run = await start();
      const send = ({ part, path, value }: Oddity) =>
        run.scene
          .as(may.open.at(-1) ?? "visitor")
          .send(endpoint, withField(run.valid, [part, ...path], value) as object);

      for (const oddity of odditiesFor(endpoint, run.valid)) {
        let response = await send(oddity);
        // An earlier oddity may have used up the state or the allowance that the handler needs.
        if (run.changed && [409, 429].includes(response.status)) {
          run = await start();
          response = await send(oddity);
        }
        run.changed ||= response.ok;
        await assertAnswered(response, oddity);
      }

      if (!endpoint.body) return;
      for (const read of reads) {
        const { status, text } = await make(run.scene, read.name);
        assert.ok(status < 500, `${read.name} afterwards: ${text}`);
      }
    });
  }
});
