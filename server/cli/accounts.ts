import { emailAddress } from "../../core/contracts/fields";
import { LONG_CODE_MINUTES, inGroups, signInLink } from "../../core/signInCode";
import { issueOperatorCode } from "../features/accounts/signInCodes";
import { OperatorError } from "../operatorError";
import { existingLocation } from "./data";
import { withStore } from "./openConfigured";
import type { Settings } from "./settings";

export function readAddress(typed: string) {
  const email = emailAddress.safeParse(typed).data;
  if (!email) throw new OperatorError(`${typed} is not an e-mail address.`);
  return email;
}

export async function signInCodeCommand(settings: Settings, address: string) {
  const email = readAddress(address);
  await withStore(existingLocation(settings), async ({ db }) => {
    const code = await issueOperatorCode(db, email);
    console.log(`Sign-in code for ${email}: ${code}`);
    console.log(`To read out: ${inGroups(code)}`);
    console.log(`It works once, for ${LONG_CODE_MINUTES} minutes, under “I have a code”.`);
    if (settings.PUBLIC_URL) console.log(`Or open ${signInLink(settings.PUBLIC_URL, email, code)}`);
  });
}
