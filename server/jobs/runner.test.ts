import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { instantAfter } from "../context";
import { PermanentFailure } from "../gateways/permanentFailure";
import { eventually } from "../testing/eventually";
import type { TestServer } from "../testing/testServer";
import { useServer } from "../testing/useServer";
import { DAY_MS, HOUR_MS } from "../time";
import { transact } from "../work";
import { type EnqueueOptions, cancelJob, cancelJobsAbout, enqueue } from "./enqueue";
import { HOLD_MS, Holds } from "./holds";
import { type JobOptions, defineJob } from "./job";
import { JobRunner } from "./runner";

/** A job that notes each start, and then does what the test has put in `next`. */
function recordingJob(options: Partial<JobOptions<number>> = {}) {
  const seen = {
    started: [] as number[],
    givenUp: [] as number[],
    next: async (): Promise<unknown> => undefined,
  };
  const job = defineJob<number>({
    name: randomUUID(),
    run: (_, value) => (seen.started.push(value), seen.next()),
    giveUp: async (_, value) => seen.givenUp.push(value),
    ...options,
  });
  const add = (server: TestServer, values: number[], how?: EnqueueOptions) =>
    transact(server.context, async (work) => {
      for (const value of values) await enqueue(work, job, value, how);
    });
  /** Makes attempts hang until the returned function is called. */
  function hang() {
    let open = () => {};
    const gate = new Promise<void>((resolve) => (open = resolve));
    seen.next = () => gate;
    return open;
  }
  return { job, seen, add, hang };
}

function anotherRunner({ context }: TestServer) {
  const runner = new JobRunner(context);
  runner.start();
  return runner;
}

const rowsOf = ({ context }: TestServer) => context.db.selectFrom("jobs").selectAll().execute();
const upTo = (count: number) => Array.from({ length: count }, (_, index) => index);

test("a job runs once if its transaction commits, and never if it doesn't", async (t) => {
  const server = await useServer(t);
  const { job, seen, add } = recordingJob();
  const refused = transact(server.context, async (work) => {
    await enqueue(work, job, 1);
    throw new Error("Refused");
  });
  await assert.rejects(refused);
  await add(server, [2]);
  await server.settle();
  assert.deepEqual(seen.started, [2]);
  assert.deepEqual(await rowsOf(server), []);
});

test("a job waits for its time, over a restart, and can be moved or cancelled", async (t) => {
  const server = await useServer(t);
  const { job, seen, add } = recordingJob();
  const inHours = (hours: number) => instantAfter(new Date().toISOString(), hours * HOUR_MS);
  await add(server, [1], { at: inHours(1), key: "moved" });
  await add(server, [2], { at: inHours(3), key: "moved" });
  await add(server, [3], { at: inHours(1), key: "cancelled" });
  await add(server, [4], { at: inHours(1), about: "ada@example.com" });
  await cancelJob(server.context.db, job, "cancelled");
  await cancelJobsAbout(server.context.db, ["ada@example.com"]);
  await server.stop();
  await server.resume();
  server.advanceClock(2 * HOUR_MS);
  await server.settle();
  assert.deepEqual(seen.started, []);
  server.advanceClock(HOUR_MS);
  await eventually(() => assert.deepEqual(seen.started, [2]));
});

test("failures are tried again at growing pauses, until the patience ends", async (t) => {
  let now = Date.now();
  const server = await useServer(t, { clock: { now: () => new Date(now) } });
  const { seen, add } = recordingJob({ longestPauseMs: 10_000 });
  seen.next = () => Promise.reject(new Error("Down"));
  await add(server, [1]);
  for (const [index, pauseMs] of [2000, 4000, 8000, 10_000].entries()) {
    await server.settle();
    now += pauseMs - 1;
    await server.settle();
    assert.equal(seen.started.length, index + 1);
    now += 1;
  }
  assert.deepEqual(seen.givenUp, []);
  now += DAY_MS;
  await server.settle();
  assert.deepEqual(seen.givenUp, [1]);

  seen.next = () => Promise.reject(new PermanentFailure("Never"));
  await add(server, [2]);
  await server.settle();
  assert.deepEqual(seen.givenUp, [1, 2]);
  assert.deepEqual(await rowsOf(server), []);
});

test("a full lane holds up no other, and urgent jobs take its next place", async (t) => {
  const server = await useServer(t);
  const lane = { atOnce: 2 };
  const [bulk, other] = [recordingJob({ lane }), recordingJob()];
  let bulkBeforeUrgent = 0;
  const urgent = recordingJob({ lane, urgent: true });
  urgent.seen.next = async () => (bulkBeforeUrgent = bulk.seen.started.length);
  const open = bulk.hang();
  await bulk.add(server, upTo(20));
  await eventually(() => assert.equal(bulk.seen.started.length, 2));
  await urgent.add(server, [1]);
  await other.add(server, [1]);
  await eventually(() => assert.deepEqual(other.seen.started, [1]));
  assert.deepEqual([bulk.seen.started.length, urgent.seen.started], [2, []]);
  open();
  await server.settle();
  assert.deepEqual([bulkBeforeUrgent, bulk.seen.started.length], [2, 20]);
});

test("a job enqueued anew while it runs goes after that attempt, not beside it", async (t) => {
  const server = await useServer(t);
  const { seen, add, hang } = recordingJob();
  const open = hang();
  await add(server, [1], { key: "result" });
  await eventually(() => assert.deepEqual(seen.started, [1]));
  await add(server, [2], { key: "result" });
  const second = anotherRunner(server);
  await second.runDue();
  assert.deepEqual(seen.started, [1]);
  open();
  await eventually(() => assert.deepEqual(seen.started, [1, 2]));
  await second.stop();
});

test("several runners on one database run each job once", async (t) => {
  const server = await useServer(t);
  const { seen, add } = recordingJob();
  const others = upTo(3).map(() => anotherRunner(server));
  await add(server, upTo(100));
  await Promise.all([server.settle(), ...others.map((runner) => runner.runDue())]);
  await Promise.all(others.map((runner) => runner.stop()));
  assert.deepEqual(
    seen.started.toSorted((a, b) => a - b),
    upTo(100),
  );
});

test("the job of a process that was killed is taken over", async (t) => {
  const server = await useServer(t);
  const { job, seen, add } = recordingJob();
  await server.stop();
  await add(server, [1]);
  assert.ok(await new Holds(server.context.db, server.context.clock).take(job.name, []));
  await server.resume();
  server.advanceClock(HOLD_MS);
  await server.settle();
  assert.deepEqual(seen.started, [1]);
});

test("an attempt that hangs is cut off, and doesn't keep the server from stopping", async (t) => {
  const server = await useServer(t);
  const [brief, long] = [recordingJob({ timeLimitMs: 1, patienceMs: 0 }), recordingJob()];
  brief.hang();
  const open = long.hang();
  await brief.add(server, [1]);
  await long.add(server, [2]);
  await eventually(() => assert.deepEqual([brief.seen.givenUp, long.seen.started], [[1], [2]]));
  await server.stop();
  open();
  await server.resume();
  await server.settle();
  assert.deepEqual(long.seen.started, [2, 2]);
});

test("a chore runs at once and then in turn, also after a failure", async (t) => {
  const server = await useServer(t, { logger: false });
  let runs = 0;
  server.context.jobs.keepDoing(1, () => Promise.reject(new Error(`Run ${++runs}`)));
  assert.equal(runs, 1);
  await eventually(() => assert.ok(runs > 2));
});
