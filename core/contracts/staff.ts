import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { emailAddress, idParams, itemsOf } from "./fields";

export const MAX_STAFF = 50;

export const staffRoleSchema = z.enum(["organizer", "judge"]);
export type StaffRole = z.output<typeof staffRoleSchema>;

export const staffInputSchema = z.object({ email: emailAddress, role: staffRoleSchema });

/** Without a name, which would tell whether the address has an account. */
const staffMemberSchema = z.object({ id: z.string(), email: z.string(), role: staffRoleSchema });
export type StaffMember = z.output<typeof staffMemberSchema>;

const forOwner = { auth: "required", allowed: ["staff"], params: idParams } as const;

export const staffEndpoints = defineEndpoints({
  listStaff: {
    ...forOwner,
    method: "GET",
    path: "/tournaments/:id/staff",
    summary: "The organizers and judges, by address",
    reply: itemsOf(staffMemberSchema),
  },
  addStaff: {
    ...forOwner,
    method: "POST",
    path: "/tournaments/:id/staff",
    summary: "Name an organizer or a judge, or change their role",
    body: staffInputSchema,
    reply: staffMemberSchema,
  },
  removeStaff: {
    ...forOwner,
    method: "DELETE",
    path: "/staff/:id",
    summary: "Take somebody's rights away, at once",
  },
});

export const staffMessages = [
  // To the owner. The person concerned gets `tournamentChanged`.
  z.object({ type: z.literal("staffChanged") }),
] as const;
