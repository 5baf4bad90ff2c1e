import { useEffect } from "react";
import type { LiveMessage } from "../../core/contracts/live";
import type { HeardMessage } from "../utils/liveChannel";
import { flushOutboxes } from "../utils/outbox";
import { serverAddress } from "../utils/serverAddress";
import { session } from "../utils/session";
import { follow, openSocket } from "../utils/socket";
import { catchUp } from "./catchUp";
import type { LiveHandlers } from "./query";

export { serverNow } from "../utils/serverClock";
export { useConnection } from "../utils/socket";

type Listener = (message: HeardMessage) => void;

const listeners = new Set<Listener>();

/** Hands a message to the resources' handlers, then to the screens that listen. */
export function dispatch(handlers: LiveHandlers[], message: HeardMessage) {
  for (const each of handlers) (each[message.type] as Listener | undefined)?.(message);
  listeners.forEach((listener) => listener(message));
}

function connect(handlers: LiveHandlers[]) {
  const address = serverAddress();
  const { token } = session.get();
  if (!address) return [];
  const close = openSocket({
    url: `${address.replace(/^http/, "ws")}/api/live`,
    token,
    onMessage: (message) => dispatch(handlers, message),
    onStale(tournamentId) {
      void flushOutboxes();
      void catchUp(tournamentId);
    },
  });
  return token ? [close, follow({ account: true })] : [close];
}

/** Keeps the socket open as whoever is signed in, until the returned function is called. */
export function startLiveUpdates(handlers: LiveHandlers[]) {
  let stops = connect(handlers);
  const disconnect = () => stops.forEach((stop) => stop());
  const stopWatching = session.subscribe((current, previous) => {
    if (current.token === previous.token) return;
    disconnect();
    stops = connect(handlers);
  });
  return () => {
    stopWatching();
    disconnect();
  };
}

/** Keeps everything about this tournament fresh for as long as the caller is mounted. */
export function useFollowTournament(tournamentId: string | null | undefined) {
  useEffect(() => (tournamentId ? follow({ tournamentId }) : undefined), [tournamentId]);
}

/** Hears the messages of one type, for the account and for every tournament that is followed. */
export function useLiveMessage<Type extends LiveMessage["type"]>(
  type: Type,
  handler: (message: Extract<HeardMessage, { type: Type }>) => void,
) {
  useEffect(() => {
    const listener: Listener = (message) => message.type === type && (handler as Listener)(message);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [type, handler]);
}
