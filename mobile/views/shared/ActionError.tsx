import { Notice } from "../../components";

/** A refusal or "You're offline.", shown inline. */
export function ActionError({ error }: { error: { message: string } | null | undefined }) {
  return error ? <Notice tone="bad" message={error.message} /> : null;
}
