import { z } from "zod";
import { create } from "zustand";
import { api } from "../../core/contracts/api";
import { SESSION_HINT_LENGTH, hashOfToken, signClaim } from "../../core/serverProof";
import { t } from "../i18n";
import { onForegroundChange, onNetworkChange } from "./network";
import { randomId } from "./randomId";
import { isTemporary, send } from "./request";
import { serverAddress } from "./serverAddress";
import { expireToken, session } from "./session";
import { createStoredState } from "./storage";

// On a hall's network an address says little: the laptop gets another, and some other machine gets
// its old one. So a server has to show that it is ours before it is sent the token.

const known = createStoredState({
  key: "device/knownServer",
  schema: z
    .object({
      key: z.object({ id: z.string(), secret: z.string() }),
      /** Behind NAT, a server doesn't know the address that reaches it, and can't be asked to. */
      ownAddress: z.boolean(),
      epoch: z.string(),
      demo: z.boolean().default(false),
    })
    .nullable(),
  initial: null,
});

export const useIsDemo = () => known.use((server) => server?.demo === true);

export type Finding = Awaited<ReturnType<typeof examineServer>>;

/**
 * `relayed` is our server's proof from an address that isn't its own, where anyone may be passing
 * calls on. A device without a key, as release 0.1.0 left it, knows its server by the token's hash.
 */
export async function examineServer(address: string, token = session.get().token) {
  const [before, isNewAddress] = [known.get(), address !== serverAddress()];
  const [nonce, tokenHash] = [randomId(), token ? hashOfToken(token) : undefined];
  const sessionHint = tokenHash?.slice(0, SESSION_HINT_LENGTH);
  const query = { nonce, address, keyId: before?.key.id, sessionHint };
  const reply = await send(api.proveIdentity, { query }, { address }).catch((error: unknown) => {
    // A refusal would read as one of the call that waits, and mark an unsent score as refused.
    throw isTemporary(error) ? error : new Error(t("connection.server.tooOld"));
  });

  const { epoch, ownAddress, demo } = reply;
  const isSigned = (secret: string | undefined, proof: string | null) =>
    secret !== undefined && proof === signClaim(secret, { nonce, address, ownAddress, epoch });
  const byKey = isSigned(before?.key.secret, reply.keyProof);
  const proved = byKey || isSigned(tokenHash, reply.sessionProof);
  const direct = ownAddress || !(isNewAddress || before?.ownAddress);
  return {
    verdict: !proved ? "other" : direct ? "ours" : "relayed",
    server: { key: byKey && before ? before.key : reply.newKey, ownAddress, epoch, demo },
  } as const;
}

/** Set while what answers at our address has failed to show that it is our server. */
export const useStranger = create<Finding | null>(() => null);

const replacementListeners = new Set<() => void>();

/** The server's data was restored, or it is another server now: what it said before is void. */
export function onServerDataReplaced(listener: () => void) {
  replacementListeners.add(listener);
  return () => void replacementListeners.delete(listener);
}

/** From now on, this is the server that the device knows. */
export async function rememberServer({ server }: Finding) {
  const before = known.get();
  useStranger.setState(null, true);
  if (JSON.stringify(server) === JSON.stringify(before)) return;
  // On a full disk it is still known until the app closes.
  await known.update(() => server).catch(() => {});
  if (before && before.epoch !== server.epoch) replacementListeners.forEach((each) => each());
}

/** TLS has already shown who is there. */
const isSecure = (address: string) => address.startsWith("https://");

async function check(address: string, token: string | null) {
  const hasStake = token !== null || session.get().user !== null;
  const finding = await examineServer(address, token);
  const trusted = finding.verdict === "ours" || !hasStake || isSecure(address);
  if (address === serverAddress() && token === session.get().token) {
    if (trusted) await rememberServer(finding);
    else useStranger.setState(finding, true);
  }
  if (!trusted) throw new Error(t("connection.stranger.title"));
}

/** A proof that takes longer may be lost on bad Wi-Fi, so later calls ask for their own. */
const SHARED_WAIT_MS = 2000;

let standing:
  { address: string; token: string | null; proof: Promise<void>; until: number } | undefined;

/** Call when the machine at the address may have changed. The next token waits for a new proof. */
export const doubtServer = () => void (standing = undefined);

onForegroundChange(doubtServer);
onNetworkChange(doubtServer);

/** Asks for a proof unless one stands. It also brings the news of a restore. */
export function checkServer(address: string, token: string | null) {
  if (standing?.address !== address || standing.token !== token || Date.now() > standing.until) {
    const asked = {
      address,
      token,
      proof: check(address, token),
      until: Date.now() + SHARED_WAIT_MS,
    };
    asked.proof.then(
      () => (asked.until = Infinity),
      () => (asked.until = 0),
    );
    standing = asked;
  }
  return standing.proof;
}

/** Resolves once this token may be sent to this address. */
export async function assertOurServer(address: string, token: string) {
  if (!isSecure(address)) await checkServer(address, token);
}

/** Gives up the token and takes the stranger for our server. Unsent work waits for its account. */
export async function acceptStranger(finding: Finding) {
  const { token } = session.get();
  doubtServer();
  await Promise.all([token && expireToken(token), rememberServer(finding)]);
}
