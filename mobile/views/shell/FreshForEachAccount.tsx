import { Fragment, type ReactNode } from "react";
import { useDepartures } from "../../models/accountChanges";

/** A screen's state, such as a search or a half-filled form, leaves with the account that made it. */
export function FreshForEachAccount({ children }: { children: ReactNode }) {
  return <Fragment key={useDepartures()}>{children}</Fragment>;
}
