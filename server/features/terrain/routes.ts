import type { User } from "../../../core/contracts/accounts";
import { api } from "../../../core/contracts/api";
import type { Context } from "../../context";
import { handle } from "../../http/route";
import type { Work } from "../../work";
import { changeAsOrganizer, findVisibleTournament } from "../tournaments/access";
import { addPiece, loadTerrain, removePiece, updatePiece } from "./pieces";

const changeTerrain = <Result>(
  context: Context,
  id: string,
  user: User,
  job: (work: Work) => Promise<Result>,
) =>
  changeAsOrganizer(context, id, user, (work) => {
    work.broadcast(id, { type: "terrainChanged" });
    return job(work);
  });

export const terrainRoutes = [
  handle(api.listTerrain, async ({ context: { db }, user, params }) => {
    const tournament = await findVisibleTournament(db, params.id, user);
    return { items: await loadTerrain(db, tournament.id) };
  }),
  handle(api.addTerrainPiece, ({ context, user, params: { id }, body }) =>
    changeTerrain(context, id, user, (work) => addPiece(work, id, body)),
  ),
  handle(api.updateTerrainPiece, ({ context, user, params: { id, pieceId }, body }) =>
    changeTerrain(context, id, user, (work) => updatePiece(work, id, pieceId, body)),
  ),
  handle(api.removeTerrainPiece, ({ context, user, params: { id, pieceId } }) =>
    changeTerrain(context, id, user, (work) => removePiece(work, id, pieceId)),
  ),
];
