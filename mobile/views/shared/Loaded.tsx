import type { ReactNode } from "react";
import { Loading } from "../../components";
import { Unreachable, isTemporary } from "../../utils/api";
import { FailedState } from "./FailedState";

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}

/** What stands in for data that isn't there: a spinner, or the failure, with Retry if that can help. */
export function Pending({ query: { error, refetch } }: { query: Loadable<unknown> }) {
  if (!error) return <Loading />;
  const offline = error instanceof Unreachable && !error.timedOut;
  const retry = isTemporary(error) ? () => void refetch() : undefined;
  return <FailedState offline={offline} message={error.message} onRetry={retry} />;
}

/** The last known data outlives a failed refresh, but not a refusal. */
export const usableData = <Data,>({ data, error }: Loadable<Data>) =>
  !error || isTemporary(error) ? data : undefined;

export function Loaded<Data>({ query, children }: Props<Data>) {
  const data = usableData(query);
  return data === undefined ? <Pending query={query} /> : children(data);
}
