import { api } from "../../../core/contracts/api";
import { terminalMailer } from "../../gateways/mail";
import { handle } from "../../http/route";
import { deleteAccount } from "./deletion";
import { changeProfile } from "./profile";
import { closeSession } from "./sessions";
import { sendSignInCode, signIn } from "./signIn";

export const accountRoutes = [
  handle(api.getCodeDelivery, async ({ context }) => ({
    mailed: context.mailer !== terminalMailer,
  })),
  handle(api.requestCode, ({ context, body, address }) =>
    sendSignInCode(context, body.email, address),
  ),
  handle(api.signIn, ({ context, body }) => signIn(context, body.email, body.code)),
  handle(api.signOut, ({ context, user }) => closeSession(context, user)),
  handle(api.getMe, async ({ user }) => user),
  handle(api.updateMe, ({ context, user, body }) => changeProfile(context, user, body)),
  handle(api.deleteMe, ({ context, user }) => deleteAccount(context, user)),
];
