/** @jest-environment ./testing/wholeApp/environment.mjs */
import { api } from "../../../core/contracts/api";
import { screenPaths } from "../../../core/screenPaths";
import {
  backstage,
  button,
  gone,
  launch,
  meanwhile,
  see,
  server,
  tap,
  type,
} from "../../testing/wholeApp";

const { byId } = backstage;

test("a player signs in, submits a list, changes it, and resubmits with one tap", async () => {
  const { player } = await backstage.eventWithPlayers(server, ["Ada"]);
  const ada = player("Ada");
  await ada.call(api.createList, { body: backstage.listBody() });
  await launch(null);

  await tap(/Winter Open/);
  await tap("Join");
  await type("E-mail address", ada.email);
  await tap("Send code");
  await see("Check your mail");
  await type("Code", server.codeFor(ada.email));

  await tap("Submit list");
  await tap("Submit");
  await tap("Edit list");
  await tap("Remove Overlord");
  await tap("Save");
  await see("List changed for Winter Open");
  await tap("Compare");
  await see(/590 → 505/);
  await tap("Close");

  await tap("Resubmit");
  await gone("List changed for Winter Open");
  await gone(/^Submission pending/);
  const { submission } = await meanwhile(backstage.snapshotOf(ada));
  expect(submission?.units.map(({ name }) => name)).toEqual(["Necron Warriors", "Void Dragon"]);
});

test("a player follows the tables live, and plays a game to its confirmed score", async () => {
  const { tournament, round, ana, bo, player, score, reload } =
    await backstage.matchAtTableOne(server);
  await launch(ana, screenPaths.event(tournament.id));
  await tap("Follow live");
  await button(/^Table 2,.*Waiting/);
  await meanwhile(player("Cy").call(api.startMatch, byId(round.matches[1]!.id)));
  await button(/^Table 2,.*In play/);

  await tap("Start game");
  await tap("Finish game");
  await tap("Report score");
  await type("VP for Ana", "80");
  await type("VP for Bo", "55");
  await tap("Send score");
  await button(/^Table 1,.*80.*55.*unconfirmed/);
  await meanwhile(score(bo, 80, 55));
  await button(/^Table 1,.*Final/);
  expect(await meanwhile(reload())).toMatchObject({ state: "confirmed", vpA: 80, vpB: 55 });
});

test("an organizer pairs a round, and the standings follow its results", async () => {
  const { organizer, tournament } = await backstage.eventWithPlayers(server, 4);
  await launch(organizer, screenPaths.event(tournament.id));
  await tap("Pair round 1");
  await tap("Generate pairings");
  await see("No rule broken");
  await tap("Rules");
  await tap("Close");
  await tap("Publish round 1");
  await see(/^Close round 1/);

  await tap("Back");
  await tap("Standings");
  const { items } = await meanwhile(organizer.call(api.listRounds, byId(tournament.id)));
  const { matches } = await meanwhile(organizer.call(api.getRound, byId(items[0]!.id)));
  for (const [index, { id, nameB }] of matches.entries()) {
    const body = { vpA: 50, vpB: 60 + index };
    await meanwhile(organizer.call(api.overrideResult, { ...byId(id), body }));
    await button(new RegExp(`^Rank 1, ${nameB}, 3 points`));
  }
});
