import type { FastifyBaseLogger } from "fastify";
import type { Db } from "./db/database";
import type { ListImportSource } from "./gateways/listImport";
import type { Mailer } from "./gateways/mail";
import type { PaymentGateway } from "./gateways/payment";
import type { PushGateway } from "./gateways/push";
import type { SharedReplies } from "./http/sharedReplies";
import type { LiveBus } from "./live/bus";
import type { Work } from "./work";

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** The signal is aborted when the server stops. */
export type Chore = (context: Context, signal: AbortSignal) => Promise<unknown>;

export interface Jobs {
  /** Looks at the jobs table now, not within the next second. */
  wake(): void;
  /**
   * Runs a chore now, since a laptop's server may never live a whole period, and then once a period
   * unless it is still running. Every process does so.
   */
  keepDoing(periodMs: number, chore: Chore): void;
  /** What a job's next attempt threw: nothing if it worked, or hasn't ended here in that time. */
  nextAttempt(id: string, withinMs: number): Promise<unknown>;
  /** Resolves once this process has run all that is due by its clock. */
  runDue(): Promise<void>;
}

/** Everything that a service may touch outside itself. */
export interface Context {
  db: Db;
  bus: LiveBus;
  /** Throws if the database can no longer keep what it is given. */
  assertStoreWorks(): void;
  clock: Clock;
  log: FastifyBaseLogger;
  jobs: Jobs;
  /** Derives all that follows from what a transaction has recorded. */
  drawConsequences(work: Work): Promise<void>;
  mailer: Mailer;
  push: PushGateway;
  payments: PaymentGateway;
  listImports: ListImportSource;
  /** Where links point, without a closing slash. Never taken from a request. */
  publicUrl(): string;
  demo: boolean;
  shared: SharedReplies;
  /** Runs last in each transaction of one call, with its result. */
  beforeCommit?(db: Db, result: unknown): Promise<void>;
  /** Tasks that go on after their call was answered. The server waits for them when it stops. */
  followUps: Set<Promise<unknown>>;
}

export const instantAfter = (start: string, ms: number) =>
  new Date(Date.parse(start) + ms).toISOString();
