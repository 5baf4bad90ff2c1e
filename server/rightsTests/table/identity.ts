import { anyone } from "../roles";
import { plain } from "./row";

export const identityRows = {
  proveIdentity: plain(anyone, { query: { nonce: "0".repeat(32), address: "http://localhost" } }),
};
