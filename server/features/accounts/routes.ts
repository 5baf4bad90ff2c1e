import { api } from "../../../core/contracts/api";
import { terminalMailer } from "../../gateways/mail";
import { handle } from "../../http/route";
import { closeSession } from "./sessions";
import { sendSignInCode } from "./signIn";

export const accountRoutes = [
  handle(api.getCodeDelivery, async ({ context }) => ({
    mailed: context.mailer !== terminalMailer,
  })),
  handle(api.requestCode, ({ context, body, address }) =>
    sendSignInCode(context, body.email, address),
  ),
  handle(api.signOut, ({ context, user }) => closeSession(context, user)),
  handle(api.getMe, async ({ user }) => user),
];
