import { useMutation } from "@tanstack/react-query";
import { api } from "../../core/contracts/api";
import { t } from "../i18n";
import { call } from "../utils/api";
import { chooseServer, serverAddress } from "../utils/serverAddress";
import { forgetReplies } from "./accountChanges";
import { useApi } from "./query";
import { signOut } from "./signOut";

export const useServerInfo = () => useApi(api.getHealth, undefined, { staleTime: 60_000 });

/** People type a bare host, or paste the link to an event. */
function addressesToTry(typed: string) {
  const [, scheme, host] = /^(https?:\/\/)?([^/?#\s]*)/.exec(typed.trim().toLowerCase()) ?? [];
  return (scheme ? [scheme] : ["https://", "http://"]).map((each) => `${each}${host}`);
}

/** Signs out first, so that one server's token and data never reach another. */
async function moveTo(address: string) {
  if (address === serverAddress()) return;
  await signOut();
  await chooseServer(address);
  forgetReplies();
}

async function connectTo(typed: string) {
  for (const address of addressesToTry(typed)) {
    const health = await call(api.getHealth, undefined, { address }).catch(() => null);
    if (health) return moveTo(address);
  }
  throw new Error(t("connection.server.notFound"));
}

export const useConnectToServer = () => useMutation({ mutationFn: connectTo });
