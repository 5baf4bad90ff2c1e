export interface RepeatTables {
  /** The writes that came with an `Idempotency-Key`, so that a repeat changes nothing. */
  idempotencyKeys: {
    userId: string;
    key: string;
    requestHash: string;
    /** Null from the write's commit until its reply is known. */
    reply: string | null;
    createdAt: string;
  };
}
