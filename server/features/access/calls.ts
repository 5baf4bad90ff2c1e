import type { User } from "../../../core/contracts/accounts";
import type { Endpoint, ParsedRequestOf, ReplyOf } from "../../../core/contracts/endpoint";
import type { Allowed } from "../../../core/rights";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import type { EventChange } from "../../happenings";
import type { Call, Route } from "../../http/route";
import { transact } from "../../work";
import { type Access, findAccess, lockAccess } from "./rights";
import type { Subject, SubjectKind } from "./subjects";

// The two ways to serve a call on a tournament or one of its parts. Both let in only those whom
// the contract names as `allowed`.

type EventEndpoint = Endpoint & {
  path: `/${SubjectKind}/:id${string}`;
  allowed: readonly Allowed[];
};

export type Read<E extends Endpoint> = Call<E> & Access & { db: Db };

/** A caller's transaction. Whoever was let in as the `player` acts as one, and has no role in it. */
export interface CallerChange extends EventChange, Access {
  user: User;
  params: { id: string };
}

export type Write<E extends Endpoint> = CallerChange &
  ParsedRequestOf<E> &
  Pick<Call<E>, "repeatKey"> &
  Pick<Context, "publicUrl">;

const subjectOf = ({ path }: EventEndpoint, call: unknown): Subject => ({
  kind: path.split("/")[1] as SubjectKind,
  id: (call as CallerChange).params.id,
});

export const read = <E extends EventEndpoint>(
  endpoint: E,
  job: (call: Read<E>) => Promise<ReplyOf<E>>,
): Route => ({
  endpoint,
  async run(call: Call<E>) {
    const { db } = call.context;
    const access = await findAccess(db, subjectOf(endpoint, call), call.user, endpoint.allowed);
    return job({ db, ...call, ...access });
  },
});

type WritingEndpoint = EventEndpoint & { auth: "required" };

/** Runs the job in one transaction, under the locks of the caller's account and the tournament. */
export function write<E extends WritingEndpoint>(
  endpoint: E,
  job: (change: Write<E>) => Promise<ReplyOf<E>>,
): Route;
/** `reply` reads the answer once the consequences of the job have been drawn. */
export function write<E extends WritingEndpoint>(
  endpoint: E,
  job: (change: Write<E>) => Promise<unknown>,
  reply: (change: CallerChange) => Promise<ReplyOf<E>>,
): Route;
export function write<E extends WritingEndpoint>(
  endpoint: E,
  job: (change: Write<E>) => Promise<unknown>,
  reply?: (change: CallerChange) => Promise<unknown>,
): Route {
  return writeRoute(endpoint, job, { aside: false, reply });
}

/** For frequent writes that no shared reply holds, such as a scorecard's: those stay valid. */
export const writeAside = <E extends WritingEndpoint>(
  endpoint: E,
  job: (change: Write<E>) => Promise<ReplyOf<E>>,
) => writeRoute(endpoint, job, { aside: true });

function writeRoute<E extends WritingEndpoint>(
  endpoint: E,
  job: (change: Write<E>) => Promise<unknown>,
  { aside, reply }: { aside: boolean; reply?: (change: CallerChange) => Promise<unknown> },
): Route {
  const run = ({ context, ...call }: CallerChange & { context: Context }) =>
    transact(
      context,
      async (work) => {
        const access = await lockAccess(
          work,
          subjectOf(endpoint, call),
          call.user,
          endpoint.allowed,
          { aside },
        );
        const change = { ...call, ...access, work, publicUrl: context.publicUrl };
        return { change, result: await job(change as Write<E>) };
      },
      async ({ change, result }) => (reply ? reply(change) : result),
    );
  return { endpoint, run };
}
