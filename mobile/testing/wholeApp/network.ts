import { waitFor } from "@testing-library/react-native";
import axios, { AxiosError } from "axios";
import type * as Backstage from "../../../server/testing/backstage";

export const { backstage } = globalThis as unknown as { backstage: typeof Backstage };

/** A screen's first use may have to compile it. A passing test never waits this out. */
export const PATIENCE_MS = 60_000;

/** Node's socket throws an error that nobody listens for. A phone's just closes. */
class PhoneSocket extends backstage.WebSocket {
  constructor(url: string) {
    super(url);
    this.on("error", () => {});
  }
}

/** Jest's presets replace the phone's network. This gives the app Node's. */
export function connectToLoopback() {
  Object.assign(globalThis, { WebSocket: PhoneSocket });
  axios.defaults.adapter = async (config) => {
    try {
      const response = await backstage.fetch(axios.getUri(config), {
        method: config.method?.toUpperCase(),
        headers: config.headers.toJSON(true) as Record<string, string>,
        body: config.data,
      });
      const { status, statusText } = response;
      const headers = Object.fromEntries(response.headers);
      return { config, status, statusText, headers, data: await response.text() };
    } catch {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    }
  };
}

/** Waits for what somebody else does on the server, while the app goes on running. */
export const meanwhile = <Result>(work: Promise<Result>) =>
  waitFor(() => Promise.allSettled([work]), { timeout: PATIENCE_MS }).then(() => work);
