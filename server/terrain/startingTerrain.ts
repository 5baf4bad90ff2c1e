import type { Work } from "../work";

export async function addStartingTerrain(_work: Work, _tournamentId: string) {}
