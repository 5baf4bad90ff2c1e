// What the app's tests under Jest use of the server and the real network.
export { default as WebSocket } from "ws";
export * from "./events";
export * from "./lists";
export * from "./matches";
export * from "./rounds";
export * from "./testServer";
export const { fetch } = globalThis;
