import { useCallback, useEffect, useRef, useState } from "react";
import type { Endpoint, ReplyOf, RequestOf } from "../../core/contracts/endpoint";
import { Refusal } from "../../core/contracts/errors";
import { t } from "../i18n";
import { type LooseRequest, Unreachable } from "../utils/api";
import { useConnection } from "../utils/socket";
import { scopeOf } from "./cache";
import { bearsOn, onNews, refresh } from "./refresh";
import { closeForm, writeOnce } from "./unanswered";

/** A button keeps spinning until the screen shows its write, but no longer than this. */
const SHOW_WITHIN_MS = 2000;
/** An error stays at least this long, though its cause may be gone. */
const READING_MS = 4000;

interface Callbacks<E extends Endpoint> {
  onSuccess?(reply: ReplyOf<E>): unknown;
  onError?(error: Error): unknown;
}

interface ActionOptions<E extends Endpoint> {
  /** Runs on the reply, even if the screen has gone by then. */
  onSuccess?(reply: ReplyOf<E>): unknown;
  /** What a form edits, by the body's field names. The write names it as it was when the form opened. */
  replaces?: object;
}

interface Failure {
  error: Error | null;
  tournamentId?: string;
  /** A change was heard while the call was out: most likely its own, with only the reply lost. */
  isOvertaken?: boolean;
}

type ActionState<E extends Endpoint> = Failure & { data?: ReplyOf<E> } & (
    { isPending: true; variables: RequestOf<E> } | { isPending: false; variables?: RequestOf<E> }
  );

const idle = { isPending: false, error: null } as const;

const unseenFailureListeners = new Set<(error: Error) => void>();

/** Hears of writes that failed after their sheet or screen had closed. */
export function onUnseenFailure(listener: (error: Error) => void) {
  unseenFailureListeners.add(listener);
  return () => void unseenFailureListeners.delete(listener);
}

function withWas<E extends Endpoint>(request: RequestOf<E>, seen: object | undefined) {
  if (!seen) return request;
  const body = (request as LooseRequest).body as object;
  const was = Object.fromEntries(Object.entries(seen).filter(([field]) => field in body));
  return { ...request, body: { ...body, was } };
}

function atMost(ms: number, promise: Promise<unknown>) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    void promise.then(resolve).finally(() => clearTimeout(timer));
  });
}

/** The others are about what was typed, and stand until that changes. */
const dependsOnState = (error: Error) =>
  !(error instanceof Refusal) ||
  !(error.field || ["invalid", "stale", "wrongCode", "couponUnknown"].includes(error.code));

function onNewsOf(tournamentId: string | undefined, listener: () => void) {
  return onNews((news) => {
    if (bearsOn(news, tournamentId) && !news.changes?.includes("otherEvents")) listener();
  });
}

/** Calls `clear` once the connection or the tournament has changed under an error. */
function useExpiry({ error, tournamentId, isOvertaken }: Failure, clear: () => void) {
  useEffect(() => {
    if (!error || !dependsOnState(error)) return;
    const readAt = Date.now() + READING_MS;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const expire = () => void (timer ??= setTimeout(clear, readAt - Date.now()));
    if (isOvertaken) expire();
    const stop = onNewsOf(tournamentId, expire);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [error, tournamentId, isOvertaken, clear]);
}

/**
 * A write from a screen. It is safe to try again, and its `error` goes when its cause does.
 * The callbacks of `mutate` run unless the user has left before the reply.
 */
export function useAction<E extends Endpoint>(endpoint: E, options: ActionOptions<E> = {}) {
  const [state, setState] = useState<ActionState<E>>(idle);
  const form = useRef({ isOpen: true });
  const awaited = useRef<object>(undefined);
  const seen = useRef(options.replaces);
  const isLive = useConnection((status) => state.error !== null && status === "live");

  const leave = useCallback(() => {
    awaited.current = undefined;
    closeForm(form.current);
    form.current = { isOpen: true };
  }, []);
  useEffect(() => leave, [leave]);

  useExpiry(
    state,
    useCallback(() => setState(idle), []),
  );

  async function run(request: RequestOf<E>, callbacks: Callbacks<E>) {
    const attempt = (awaited.current = {});
    setState({ isPending: true, variables: request, error: null });
    const tournamentId = scopeOf(endpoint.path, request as LooseRequest, undefined);
    let heardNews = false;
    const stopListening = onNewsOf(tournamentId, () => (heardNews = true));
    let written;
    try {
      written = await writeOnce(
        endpoint,
        withWas(request, seen.current ?? options.replaces),
        form.current,
      );
    } catch (caught) {
      const error = caught as Error;
      const isOvertaken =
        heardNews && error instanceof Unreachable && useConnection.getState() === "live";
      // It may have arrived, with the socket down as well.
      if (error instanceof Unreachable) void refresh({ tournamentId });
      // The user has been told, so their next try replaces what stands then.
      if (error instanceof Refusal && error.code === "stale") seen.current = undefined;
      if (awaited.current !== attempt) return unseenFailureListeners.forEach((tell) => tell(error));
      setState({ isPending: false, variables: request, error, tournamentId, isOvertaken });
      return void callbacks.onError?.(error);
    } finally {
      stopListening();
    }
    const wasAwaited = awaited.current === attempt;
    seen.current = undefined;
    await options.onSuccess?.(written.reply);
    await atMost(SHOW_WITHIN_MS, written.shown);
    if (awaited.current === attempt) setState({ ...idle, variables: request, data: written.reply });
    if (wasAwaited) callbacks.onSuccess?.(written.reply);
  }

  const { error } = state;
  const wentUnanswered = isLive && error instanceof Unreachable && !error.timedOut;
  return {
    ...state,
    // "You're offline." never stands beside "Live".
    error: wentUnanswered ? new Error(t("writes.noAnswer")) : error,
    mutate: (request: RequestOf<E>, callbacks: Callbacks<E> = {}) => void run(request, callbacks),
    /** For a sheet that closes while the screen behind it stays. */
    reset: useCallback(() => {
      leave();
      setState(idle);
    }, [leave]),
  };
}
