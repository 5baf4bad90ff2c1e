import { useEffect, useState } from "react";
import { useConnection } from "../../models/live";

/** Drops an error when the connection returns, so that "You're offline." never stands beside "Live". */
export function useUntilReconnected(error: Error | null) {
  const [outdated, setOutdated] = useState<Error | null>(null);
  useEffect(
    () => useConnection.subscribe((status) => status === "live" && setOutdated(error)),
    [error],
  );
  return error === outdated ? null : error;
}
