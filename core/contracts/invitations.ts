import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { idParams, itemsOf, text } from "./fields";

const invitationSchema = z.object({
  id: z.string(),
  email: z.string(),
  status: z.enum(["sent", "accepted", "expired"]),
  mail: z.enum(["sending", "delivered", "failed"]).describe("Whether the mail server took it"),
  left: z.boolean().default(false).describe("Accepted by somebody who has given up the seat since"),
});
export type Invitation = z.output<typeof invitationSchema>;

const invitationOutcomeSchema = z.object({
  invited: z.array(z.string()),
  alreadyInvited: z.array(z.string()),
  unreadable: z.array(z.string()).describe("Lines that are not addresses"),
});
export type InvitationOutcome = z.output<typeof invitationOutcomeSchema>;

export const inviteSchema = z.object({
  addresses: text(50_000).trim().min(1, "Enter at least one e-mail address."),
});

export const invitationEndpoints = defineEndpoints({
  invite: {
    method: "POST",
    path: "/tournaments/:id/invitations",
    summary: "Invite the addresses in a pasted text; a mail that failed is sent again",
    allowed: ["invitations"],
    auth: "required",
    params: idParams,
    body: inviteSchema,
    reply: invitationOutcomeSchema,
  },
  listInvitations: {
    method: "GET",
    path: "/tournaments/:id/invitations",
    summary: "The invitations",
    allowed: ["invitations"],
    auth: "required",
    params: idParams,
    reply: itemsOf(invitationSchema),
  },
  revokeInvitation: {
    method: "POST",
    path: "/invitations/:id/revoke",
    summary: "Let an invitation expire now",
    allowed: ["invitations"],
    auth: "required",
    params: idParams,
  },
});
