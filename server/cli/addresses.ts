import os from "node:os";

export const THIS_COMPUTER = "localhost";
export const EVERY_NETWORK = "0.0.0.0";

/** Containers, virtual machines and VPNs have networks that no phone in the hall is on. */
const VIRTUAL =
  /^(docker|br-|bridge|veth|virbr|lx[cd]br|podman|vmnet|vmware|vbox|virtualbox|u?tun|tap|wg|ppp|tailscale|zt)/i;
/** What a computer gives itself when no router has answered. */
const SELF_ASSIGNED = /^169\.254\./;

export const listensEverywhere = (host: string) => [EVERY_NETWORK, "::"].includes(host);

/** Given the name, Fastify would open a second server on ::1. */
export const addressToBind = (host: string) => (host === THIS_COMPUTER ? "127.0.0.1" : host);

const urlOf = (name: string, port: number) =>
  `http://${name.includes(":") ? `[${name}]` : name}:${port}`;

/** The likeliest first. */
function networkAddresses() {
  return Object.entries(os.networkInterfaces())
    .flatMap(([name, addresses = []]) =>
      addresses
        .filter(({ family, internal }) => family === "IPv4" && !internal)
        .map(({ address }) => ({
          address,
          doubt: Number(VIRTUAL.test(name)) + 2 * Number(SELF_ASSIGNED.test(address)),
        })),
    )
    .sort((a, b) => a.doubt - b.doubt)
    .map(({ address }) => address);
}

/** Where this computer finds a server that listens on `host`. */
export const addressForSelf = (host: string, port: number) =>
  urlOf(listensEverywhere(host) ? THIS_COMPUTER : host, port);

/** Where other devices find it now. */
export const addressForOthers = (host: string, port: number) =>
  urlOf(listensEverywhere(host) ? (networkAddresses()[0] ?? THIS_COMPUTER) : host, port);
