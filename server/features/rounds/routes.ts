import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { loadLogPage } from "../log/queries";
import { findOwnTournament, findVisibleTournament, isOrganizer } from "../tournaments/access";
import { closeRound } from "./close";
import { createRound, generateRound } from "./generate";
import { pairNextRound } from "./nextRound";
import { getPreview, setSwaps } from "./preview";
import { publishRound } from "./publish";
import { findRound, findVisibleRound, loadRounds, withMatches } from "./queries";
import { endEarly, resumeTournament, setPairingRules } from "./remainingRounds";
import { takeBackRound } from "./takeBack";

export const roundRoutes = [
  handle(api.listRounds, async ({ context: { db }, user, params }) => {
    const tournament = await findVisibleTournament(db, params.id, user);
    const rounds = await loadRounds(db, tournament.id);
    return {
      items: rounds.filter(({ state }) => state !== "draft" || isOrganizer(tournament, user)),
    };
  }),
  handle(api.getRound, async ({ context: { db, shared }, user, params: { id } }) => {
    const { tournament } = await findVisibleRound(db, id, user);
    return shared.get(api.getRound, id, tournament, async () =>
      withMatches(db, await findRound(db, id)),
    );
  }),
  handle(api.createRound, ({ context, user, params }) => createRound(context, user, params.id)),
  handle(api.generateRound, ({ context, user, params, body }) =>
    generateRound(context, user, params.id, body.replaces),
  ),
  handle(api.pairNextRound, ({ context, user, params, body }) =>
    pairNextRound(context, user, params.id, body.replaces),
  ),
  handle(api.getPreview, async ({ context, user, params }) => ({
    preview: await getPreview(context.db, user, params.id),
  })),
  handle(api.setSwaps, ({ context, user, params, body }) =>
    setSwaps(context, user, params.id, body),
  ),
  handle(api.publishRound, ({ context, user, params, body }) =>
    publishRound(context, user, params.id, body.version),
  ),
  handle(api.closeRound, ({ context, user, params }) => closeRound(context, user, params.id)),
  handle(api.takeBackRound, ({ context, user, params }) =>
    takeBackRound(context, user, params.id, params.roundId),
  ),
  handle(api.setPairingRules, ({ context, user, params, body }) =>
    setPairingRules(context, user, params.id, body),
  ),
  handle(api.endEarly, ({ context, user, params }) => endEarly(context, user, params.id)),
  handle(api.resumeTournament, ({ context, user, params }) =>
    resumeTournament(context, user, params.id),
  ),
  handle(api.listLog, async ({ context: { db }, user, params, query }) => {
    await findOwnTournament(db, params.id, user);
    return loadLogPage(db, params.id, query);
  }),
];
