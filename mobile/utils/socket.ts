import { create } from "zustand";
import type { Topic } from "../../core/contracts/live";
import { type ChannelOptions, type ConnectionStatus, LiveChannel, topicKey } from "./liveChannel";
import { onForegroundChange, onNetworkChange } from "./network";

const wanted = new Map<string, { topic: Topic; followers: number }>();
let channel: LiveChannel | undefined;

export const useConnection = create<ConnectionStatus>(() => "connecting");

/** Follows a topic on the app's one socket until the returned function is called. */
export function follow(topic: Topic) {
  const key = topicKey(topic);
  const entry = wanted.get(key) ?? { topic, followers: 0 };
  wanted.set(key, entry);
  if (++entry.followers === 1) channel?.add(topic);
  return () => {
    if (--entry.followers > 0) return;
    wanted.delete(key);
    channel?.remove(topic);
  };
}

/** Opens the socket to one server as one user. Close it before opening it for another. */
export function openSocket(options: Omit<ChannelOptions, "onStatus">) {
  const opened = new LiveChannel({
    ...options,
    onStatus: (status) => useConnection.setState(status, true),
  });
  channel = opened;
  wanted.forEach(({ topic }) => opened.add(topic));
  const stops = [
    onNetworkChange((connected) => (connected ? opened.wake() : opened.interrupt())),
    onForegroundChange((inForeground) => inForeground && opened.wake()),
  ];
  return () => {
    stops.forEach((stop) => stop());
    opened.close();
    channel = undefined;
  };
}
