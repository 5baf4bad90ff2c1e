import { useMutation } from "@tanstack/react-query";
import { api } from "../../core/contracts/api";
import { t } from "../i18n";
import { call } from "../utils/api";
import { chooseServer } from "../utils/serverAddress";
import { useApi } from "./query";

export const useServerInfo = () => useApi(api.getHealth, undefined, { staleTime: 60_000 });

/** People type a bare host, or paste the link to an event. */
function addressesToTry(typed: string) {
  const [, scheme, host] = /^(https?:\/\/)?([^/?#\s]*)/.exec(typed.trim().toLowerCase()) ?? [];
  return (scheme ? [scheme] : ["https://", "http://"]).map((each) => `${each}${host}`);
}

async function connectTo(typed: string) {
  for (const address of addressesToTry(typed)) {
    const health = await call(api.getHealth, undefined, { address }).catch(() => null);
    if (health) return chooseServer(address);
  }
  throw new Error(t("connection.server.notFound"));
}

export const useConnectToServer = () => useMutation({ mutationFn: connectTo });
