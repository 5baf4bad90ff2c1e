import { useMutation } from "@tanstack/react-query";
import { api } from "../../core/contracts/api";
import { t } from "../i18n";
import { Unreachable } from "../utils/request";
import { chooseServer, serverAddress, useServerAddress } from "../utils/serverAddress";
import { type Finding, examineServer, rememberServer } from "../utils/serverTrust";
import { session } from "../utils/session";
import { forgetReplies } from "./accountChanges";
import { useApi } from "./query";
import { signOut } from "./signOut";

export function useServerInfo() {
  const enabled = useServerAddress() !== null;
  return useApi(api.getHealth, undefined, { enabled, staleTime: 60_000 });
}

/** People type a bare host, or paste the link to an event. */
function addressesToTry(typed: string) {
  const [, scheme, host] = /^(https?:\/\/)?([^/?#\s]*)/.exec(typed.trim().toLowerCase()) ?? [];
  return (scheme ? [scheme] : ["https://", "http://"]).map((each) => `${each}${host}`);
}

async function findServer(typed: string): Promise<[address: string, Finding]> {
  for (const address of addressesToTry(typed)) {
    try {
      return [address, await examineServer(address)];
    } catch (error) {
      if (!(error instanceof Unreachable)) throw error;
    }
  }
  throw new Error(t("connection.server.notFound"));
}

/** Our own server keeps the sign-in and the unsent work. Neither ever reaches another. */
async function connectTo({ typed, agreed }: { typed: string; agreed: boolean }) {
  const [address, finding] = await findServer(typed);
  if (finding.verdict !== "ours" && session.get().user) {
    if (finding.verdict === "relayed") throw new Error(t("connection.server.relayed"));
    if (!agreed) return "needsSignOut";
    await signOut();
  }
  await Promise.all([
    address !== serverAddress() && chooseServer(address),
    rememberServer(finding),
  ]);
  if (finding.verdict === "other") forgetReplies();
  return "connected";
}

export function useConnectToServer(onConnected?: () => void) {
  const { mutate, data, variables, error, isPending } = useMutation({
    mutationFn: connectTo,
    onSuccess: (outcome) => outcome === "connected" && onConnected?.(),
  });
  return {
    error,
    isPending,
    /** Whether another server was found there, so that connecting waits for the user to agree. */
    needsSignOut: (typed: string) =>
      typed === variables?.typed && (data === "needsSignOut" || (isPending && variables.agreed)),
    mutate: (typed: string, { signOut: agreed = false } = {}) => mutate({ typed, agreed }),
  };
}
