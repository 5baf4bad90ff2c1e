import QrCode from "qrcode";
import { isLocalAddress } from "../../core/contracts/system";
import { addressForOthers, listensEverywhere } from "./addresses";

const HOW_TO_OPEN = [
  "Only this computer can reach it. To open it to phones on this network,",
  "start it with --venue and without HOST (in a checkout: npm run venue).",
];
const NO_NETWORK = [
  "This computer is on no network. The address for phones appears here once it joins one.",
];

/** The lines that tell how phones reach a server that listens on `host`, or why they can't. */
export async function directionsForPhones(publicUrl: string, host: string, behindProxy = false) {
  const closed = !listensEverywhere(host) && isLocalAddress(addressForOthers(host, 0));
  if (isLocalAddress(publicUrl)) return closed ? HOW_TO_OPEN : NO_NETWORK;
  if (closed && !behindProxy && publicUrl.startsWith("http:")) return HOW_TO_OPEN;
  const code = await QrCode.toString(publicUrl, { type: "terminal", small: true });
  return [`On phones, open ${publicUrl} or scan:`, code];
}
