import { networkInterfaces } from "node:os";
import QrCode from "qrcode";

const EVERY_ADDRESS = ["0.0.0.0", "::"];

const isLocal = (url: string) => /^http:\/\/(localhost|127\.|\[::1\])/.test(url);

/** Where other devices find a server that listens on `host`. */
export function addressForOthers(host: string, port: number) {
  const onNetwork = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === "IPv4" && !each.internal)?.address;
  const name = EVERY_ADDRESS.includes(host) ? (onNetwork ?? "localhost") : host;
  return `http://${name.includes(":") ? `[${name}]` : name}:${port}`;
}

export async function printWelcome(host: string, port: number, publicUrl: string, notes: string[]) {
  const here = EVERY_ADDRESS.includes(host)
    ? `http://localhost:${port}`
    : addressForOthers(host, port);
  const forPhones = isLocal(publicUrl)
    ? []
    : [
        `On phones, open ${publicUrl} or scan:`,
        await QrCode.toString(publicUrl, { type: "terminal", small: true }),
      ];
  console.log([`Tournament Manager is running at ${here}`, ...forPhones, ...notes].join("\n"));
}
