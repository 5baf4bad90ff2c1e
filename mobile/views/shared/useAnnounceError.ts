import { useAnnounce } from "../../components";

/** For a button that has no room for an error beside it. */
export function useAnnounceError() {
  const announce = useAnnounce();
  return ({ message }: Error) => announce({ tone: "bad", message });
}
