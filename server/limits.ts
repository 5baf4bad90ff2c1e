/** Limits on traffic and storage. A whole hall shares one address, so the limits per address are generous. */
export const limits = {
  bodyBytes: 128 * 1024,
  uploadMs: 120_000,
  /** Above every contract's own limit. */
  arrayItems: 1000,
  /** For requests without a valid token. The others count for their account alone. */
  requestsPerAddressPerMinute: 120_000,
  requestsPerAccountPerMinute: 12_000,
  /** A caller's further calls wait for their turn. Below the pool of PostgreSQL connections. */
  callsPerCaller: 4,
  /** Of bodies that are being read, and again of replies that haven't been. */
  bytesPerCaller: 4 * 1024 * 1024,
  waitingCallsPerCaller: 4096,
  /** A page ends early, with a cursor, once its rows hold this much text. */
  pageBytes: 512 * 1024,
  addedBytesPerAccountPerYear: 512 * 1024 * 1024,
  sockets: 20_000,
  socketFrameBytes: 4 * 1024,
  socketHeartbeatMs: 30_000,
  socketFramesPerHeartbeat: 300,
  socketBacklogBytes: 1024 * 1024,
  subscriptionsPerSocket: 50,
};
