import { useEffect } from "react";
import type { LiveMessage } from "../../core/contracts/live";
import type { HeardMessage } from "../utils/liveChannel";
import { flushOutboxes } from "../utils/outbox";
import { serverAddress } from "../utils/serverAddress";
import { checkServer, doubtServer, onServerDataReplaced } from "../utils/serverTrust";
import { session } from "../utils/session";
import { follow, openSocket } from "../utils/socket";
import { forgetReplies } from "./accountChanges";
import { isEchoOfOwnSave } from "./listOutbox";
import { applyMessage } from "./patches";
import { refresh, refreshSoon } from "./refresh";

export { useConnection } from "../utils/socket";

type Listener = (message: HeardMessage) => void;

const listeners = new Set<Listener>();

/** Brings the cache up to a message, then hands it to the screens that listen. */
export function hear(message: HeardMessage) {
  const changes = isEchoOfOwnSave(message) ? [] : applyMessage(message);
  refreshSoon({ changes, tournamentId: message.tournamentId });
  listeners.forEach((listener) => listener(message));
}

function connect() {
  const address = serverAddress();
  const { token } = session.get();
  if (!address) return [];
  const close = openSocket({
    url: `${address.replace(/^http/, "ws")}/api/live`,
    token,
    identity: { check: () => checkServer(address, token), doubt: doubtServer },
    onMessage: hear,
    onStale(tournamentId) {
      void flushOutboxes();
      void refresh({ tournamentId });
    },
  });
  return [
    close,
    onServerDataReplaced(forgetReplies),
    ...(token ? [follow({ account: true })] : []),
  ];
}

/** Keeps the socket open as whoever is signed in, until the returned function is called. */
export function startLiveUpdates() {
  let stops = connect();
  const disconnect = () => stops.forEach((stop) => stop());
  const stopWatching = session.subscribe((current, previous) => {
    if (current.token === previous.token) return;
    disconnect();
    stops = connect();
  });
  return () => {
    stopWatching();
    disconnect();
  };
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
