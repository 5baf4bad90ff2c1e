/** Limits on traffic. A whole hall shares one address, so the limits per address are generous. */
export const limits = {
  bodyBytes: 128 * 1024,
  uploadMs: 120_000,
  /** Above every contract's own limit. */
  arrayItems: 1000,
  /** For requests without a valid token. The others count for their account alone. */
  requestsPerAddressPerMinute: 120_000,
  requestsPerAccountPerMinute: 12_000,
  sockets: 20_000,
  socketFrameBytes: 4 * 1024,
  socketHeartbeatMs: 30_000,
  socketFramesPerHeartbeat: 300,
  socketBacklogBytes: 1024 * 1024,
  subscriptionsPerSocket: 50,
};
