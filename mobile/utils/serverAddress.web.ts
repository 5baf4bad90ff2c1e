const DEFAULT_PORT = 3000;

// The page comes from the server itself, except in development, where the bundler serves it.
const address = __DEV__ ? `http://${location.hostname}:${DEFAULT_PORT}` : location.origin;

export const canChooseServer = false;
export const serverAddress = (): string | null => address;
export const useServerAddress = serverAddress;
export const chooseServer = async (_address: string) => {};
