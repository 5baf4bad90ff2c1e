import type { NotificationType } from "../../../../core/contracts/notifications";
import { isUnstarted } from "../../../../core/events/entry";
import { mailNotices } from "../../notifications/mail";
import { type Notice, notify } from "../../notifications/notify";
import type { Story } from "../story";

export type News = Omit<Notice, "userId">;

/** The same news for each of these users, but for whoever caused it. */
export const forOthers = ({ user }: Story, userIds: string[], news: News): Notice[] =>
  [...new Set(userIds)]
    .filter((userId) => userId !== user?.id)
    .map((userId) => ({ ...news, userId }));

export const tell = (story: Story, type: NotificationType, userIds: string[], news: News) =>
  notify(story.work, type, forOthers(story, userIds, news));

/** Before play nobody has the app open, so this goes by mail as well. */
export async function tellAhead(
  story: Story,
  type: NotificationType,
  userIds: string[],
  news: News,
) {
  await tell(story, type, userIds, news);
  if (isUnstarted(story.tournament))
    await mailNotices(story.work, type, forOthers(story, userIds, news));
}
