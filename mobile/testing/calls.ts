import { cleanup } from "@testing-library/react-native";
import axios, { AxiosError } from "axios";
import type { User } from "../../core/contracts/accounts";
import { api } from "../../core/contracts/api";
import type { Endpoint, ReplyOf, RequestOf } from "../../core/contracts/endpoint";
import { Refusal, statusOfError } from "../../core/contracts/errors";
import { hashOfToken, signClaim } from "../../core/serverProof";
import { queryClient } from "../models/cache";
import { chooseServer, serverAddress } from "../utils/serverAddress";
import { session } from "../utils/session";
import { clearStoredState } from "../utils/storage";
import { forgetUnsent } from "../utils/unsent";

// Screen tests script the server's replies. The browser tests run against the real server.

const ADDRESS = "http://localhost";

type Responder<E extends Endpoint> = (
  request: RequestOf<E> & { token?: string },
) => ReplyOf<E> | Promise<ReplyOf<E>>;

const responders = new Map<Endpoint, (request: never) => unknown>();

/** Answers a call from now on; throw a `Refusal` to refuse. An unanswered call finds no network. */
export function answer<E extends Endpoint>(endpoint: E, respond: Responder<E>) {
  const responder = jest.fn(respond);
  responders.set(endpoint, responder);
  return responder;
}

export const goOffline = () => responders.clear();

/** Proves itself at the app's address, whenever anything is answered. Elsewhere it is a stranger. */
const proveIdentity: Responder<typeof api.proveIdentity> = ({ query: { nonce, address } }) => {
  const claim = { nonce, address, ownAddress: true, epoch: "first" };
  const newKey = { id: "key", secret: `secret of ${address}` };
  const sessionProof =
    address === serverAddress() ? signClaim(hashOfToken(session.get().token ?? ""), claim) : null;
  return { ...claim, demo: false, keyProof: signClaim(newKey.secret, claim), sessionProof, newKey };
};

axios.defaults.adapter = async (config) => {
  const answering =
    responders.size > 0 ? [...responders, [api.proveIdentity, proveIdentity] as const] : [];
  for (const [{ method, path, reply }, respond] of answering) {
    const pattern = new RegExp(`/api${path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
    const found = method === config.method?.toUpperCase() && pattern.exec(config.url ?? "");
    if (!found) continue;
    const response = { config, headers: {}, statusText: "" };
    const request = {
      params: { ...found.groups },
      query: config.params,
      body: config.data && JSON.parse(config.data),
      token: config.headers.get("Authorization")?.toString().replace("Bearer ", ""),
    };
    try {
      return { ...response, data: await respond(request as never), status: reply ? 200 : 204 };
    } catch (error) {
      if (!(error instanceof Refusal)) break;
      return { ...response, status: statusOfError[error.code], data: { error: error.toJSON() } };
    }
  }
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
};

export async function signInAs(overrides: Partial<User> = {}) {
  const user: User = {
    id: "ada",
    email: "ada@example.com",
    displayName: "Ada",
    nationality: "GB",
    theme: "system",
    named: true,
    createdAt: "2027-01-01T00:00:00.000Z",
    ...overrides,
  };
  await session.update(() => ({ token: `token-of-${user.id}`, user }));
  return user;
}

const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, retryDelay: 0 },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

beforeEach(() => chooseServer(ADDRESS));

afterEach(async () => {
  cleanup();
  goOffline();
  queryClient.clear();
  await clearStoredState();
  await forgetUnsent(() => true);
});
