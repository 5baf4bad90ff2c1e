import { api } from "../../core/contracts/api";
import type { StaffRole } from "../../core/contracts/staff";
import type { Person } from "./client";
import { type TestEvent, byId } from "./events";
import type { TestServer } from "./testServer";

/** Signs somebody up and names them to the event's staff. */
export async function appoint(
  server: TestServer,
  event: Pick<TestEvent, "organizer" | "tournament">,
  role: StaffRole,
  person?: Person,
) {
  const member = person ?? (await server.signUp(role === "judge" ? "Jude" : "Oscar"));
  const body = { email: member.email, role };
  const { id } = await event.organizer.call(api.addStaff, { ...byId(event.tournament.id), body });
  return Object.assign(member, { staffId: id });
}
