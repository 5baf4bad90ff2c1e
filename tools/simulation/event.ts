import assert from "node:assert/strict";
import { api } from "../../core/contracts/api";
import {
  type Format,
  measureSchema,
  pairingOrderSchema,
  presets,
} from "../../core/contracts/formats";
import type { Tournament } from "../../core/contracts/tournaments";
import { RULES } from "../../core/pairing/testing/events";
import { type Draw, seededDraw, shuffled } from "../../core/pairing/testing/random";
import type { Person } from "../../server/testing/client";
import { byId, publishEvent } from "../../server/testing/events";
import type { TestServer } from "../../server/testing/testServer";
import { checkStandings, seatsOf } from "./checks";
import type { EventRecord } from "./record";

export const drawRules = (draw: Draw) =>
  shuffled(RULES, draw).map((rule) => ({ rule, enabled: draw(4) > 0 }));

/** One of the presets, or a custom format. */
export function drawFormat(draw: Draw) {
  const first = draw(2) ? "points" : "battlePoints";
  const tieBreaks = shuffled(
    measureSchema.options.filter((measure) => measure !== first),
    draw,
  );
  const custom: Format = {
    ranking: [first, ...tieBreaks.slice(0, draw(5))],
    pairingOrder: pairingOrderSchema.options[draw(3)]!,
  };
  const format: Format = Object.values(presets)[draw(5)] ?? custom;
  const battleScale = { drawWithin: draw(25), step: 1 + draw(10), bye: draw(21) };
  return { ...format, battleScale, rotateTables: draw(2) > 0 };
}

/** One event on a real server, with the simulation's own record of it. */
export class SimulatedEvent {
  readonly steps: string[] = [];
  readonly accounts = new Map<string, Person>();
  readonly record: EventRecord;

  private constructor(
    readonly server: TestServer,
    readonly draw: Draw,
    readonly organizer: Person,
    readonly tournament: Tournament,
  ) {
    this.record = { ...tournament, rules: tournament.pairingRules, players: [], rounds: [] };
  }

  static async create(server: TestServer, seed: number) {
    const draw = seededDraw(seed);
    const organizer = await server.signUp("Organizer");
    const tournament = await publishEvent(organizer, {
      roundCount: 1 + draw(7),
      scoring: { win: 3 + draw(3), draw: 1 + draw(2), loss: draw(2), byeVp: draw(101) },
      pairingRules: drawRules(draw),
      ...drawFormat(draw),
    });
    return new SimulatedEvent(server, draw, organizer, tournament);
  }

  get active() {
    return this.record.players.filter(({ dropped }) => !dropped);
  }

  chance = (percent: number) => this.draw(100) < percent;

  pick = <Item>(items: readonly Item[]): Item | undefined => items[this.draw(items.length)];

  async standings() {
    return (await this.server.visitor.call(api.getStandings, byId(this.tournament.id))).items;
  }

  /** Ends every step: what a visitor sees must agree with the record. */
  async did(step: string) {
    this.steps.push(step);
    checkStandings(this.record, await this.standings());
    const latest = this.record.rounds.at(-1);
    if (!latest) return;
    assert.deepEqual(
      seatsOf(await this.server.visitor.call(api.getRound, byId(latest.id))),
      latest.games.map(({ a, b }) => ({ a, b })),
      "a published round stays as it was",
    );
  }
}
