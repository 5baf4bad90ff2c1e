import Constants from "expo-constants";
import { z } from "zod";
import { createStoredState } from "./storage";

const DEFAULT_PORT = 3000;

const entered = createStoredState({
  key: "device/serverAddress",
  schema: z.string().nullable(),
  initial: null,
});

/** In development the server runs on the machine that serves the bundle. */
function developmentAddress() {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return host ? `http://${host}:${DEFAULT_PORT}` : null;
}

export const canChooseServer = true;
export const serverAddress = () => entered.get() ?? developmentAddress();
export const useServerAddress = () => entered.use() ?? developmentAddress();
export const chooseServer = (address: string) => entered.update(() => address);
