import { errors } from "@playwright/test";
import { setTimeout as sleep } from "node:timers/promises";
import { stripVTControlCharacters } from "node:util";
import { Refusal } from "../../core/contracts/errors";
import type { TestServer } from "../../server/testing/testServer";
import { goTo, wifi } from "../support";
import type { Devices } from "../support/devices";
import { pathOf } from "../support/taps";
import { actions } from "./actions";
import type { Role, Situation } from "./actions/action";
import { Actor } from "./actor";
import { type Claim, compete, faultOf, strayWrites } from "./claims";
import { Dice } from "./dice";
import { type FaultName, Hand, faults } from "./hand";
import { addressOf, differenceOf, freshTwin, makeSameChoices, read } from "./reading";
import { type Scene, type Start, type World, stageWorld } from "./world";

export interface Route {
  seed: number;
  start: Start;
  /** A leg is a few beats, in each of which all act at once. The network then settles. */
  legs: number;
}

const BEATS_A_LEG = 3;
const PATIENCE_MS = { healthy: 9000, struck: 2500, settled: 30_000 };
/** Longer than the app gathers live messages before it fetches. */
const QUIET_MS = 1000;
/** These tabs sum up many events, and follow none of them. */
const FETCHED_ON_ENTRY = ["/", "/stats", "/profile"];

/** Asks until nothing is wrong, or gives what still is. A slow machine takes longer over its tries. */
async function lasting(findFault: () => Promise<string | undefined>, tries = 100) {
  for (let left = tries; ; await sleep(250)) {
    const fault = await findFault();
    if (!fault || --left === 0) return fault;
  }
}

/** Four people use the app at random on bad Wi-Fi, and are checked whenever it has settled. */
export class Walk {
  readonly figures = { steps: 0, givenUp: 0, networkFaults: 0, accepted: 0, comparisons: 0 };
  readonly steps: string[] = [];
  private claims: Claim[] = [];
  private earlierClaims: Claim[] = [];
  private readonly callsChecked = new Map<Actor, number>();
  private readonly dice: Dice;

  private constructor(
    private readonly route: Route,
    private readonly world: World,
    private readonly devices: Devices,
    private readonly actors: Actor[],
  ) {
    this.dice = new Dice(route.seed);
  }

  static async prepare(server: TestServer, devices: Devices, route: Route) {
    const world = await stageWorld(server, route.start);
    const actors = await Promise.all([
      Actor.arrive(devices, "The organizer", world.organizer),
      ...world.players.map((player) => Actor.arrive(devices, player.name, player)),
      Actor.arrive(devices, "The visitor", null),
    ]);
    return new Walk(route, world, devices, actors);
  }

  /** Ends with the first leg that shows faults, and gives those. */
  async run() {
    for (let leg = 0; leg < this.route.legs; leg++) {
      for (let beat = 1; beat <= BEATS_A_LEG; beat++) {
        const scene = await this.world.look();
        const progress = (leg + beat / BEATS_A_LEG) / this.route.legs;
        const label = `${leg + 1}.${beat}`;
        await Promise.all(this.actors.map((actor) => this.act(actor, scene, progress, label)));
      }
      this.steps.push("The network settles.");
      const found = await this.check();
      if (found.length > 0) return found;
    }
    return [];
  }

  private roleOf({ user }: Actor): Role {
    if (!user) return "visitor";
    return user === this.world.organizer ? "organizer" : "player";
  }

  private async act(actor: Actor, scene: Scene, progress: number, label: string) {
    const dice = this.dice.fork();
    const situation: Situation = {
      ...scene,
      world: this.world,
      actor,
      user: actor.user,
      progress,
      isUnsettled: (subject) => this.claims.some((claim) => compete(claim.subject, subject)),
      hasUnsettledWrites: this.claims.some((claim) => claim.actor === actor),
    };
    const action = dice.weighted(actions, ({ by, weight }) =>
      by.includes(this.roleOf(actor)) ? weight(situation) || 0 : 0,
    )!;
    const step = `${label} ${actor.name} ${action.name}`;
    const line = this.steps.push(step) - 1;
    const hand = new Hand(actor, dice, step);

    const [heals, strikes] = [dice.chance(0.5), dice.chance(0.12)];
    const fault = dice.pick(Object.keys(faults) as FaultName[]);
    if (heals && !actor.wifi.isHealthy) {
      actor.wifi.heal();
      hand.notes.push("line back");
    }
    if (strikes) hand.strike(fault);
    actor.setPatience(actor.wifi.isHealthy ? PATIENCE_MS.healthy : PATIENCE_MS.struck);
    try {
      await actor.putFormsAway();
      await action.run({ ...situation, hand, dice });
    } catch (error) {
      // The device is behind, or another actor came first. The next comparison tells which.
      if (!(error instanceof errors.TimeoutError || error instanceof Refusal)) throw error;
      const wanted = /waiting for (.*)/.exec(error.message)?.[1] ?? error.message;
      hand.notes.push(`gives up: ${stripVTControlCharacters(wanted).slice(0, 100)}`);
      this.figures.givenUp += 1;
    } finally {
      this.steps[line] = [step, ...hand.notes].join("; ");
    }
    this.claims.push(...hand.claims);
    this.figures.steps += 1;
    this.figures.networkFaults += hand.struck.length;
    this.figures.accepted += hand.claims.filter(({ accepted }) => accepted).length;
  }

  private async check() {
    for (const actor of this.actors) {
      actor.wifi.heal();
      actor.setPatience(PATIENCE_MS.settled);
    }
    const restless = await lasting(async () => {
      const busy = this.actors.find(({ wifi }) => !wifi.hasSocket || wifi.quietMs < QUIET_MS);
      return busy && `${busy.name}'s device doesn't come to rest.`;
    });
    const found = [restless];
    for (const claim of this.claims) found.push(await this.checkClaim(claim));
    found.push(...(await Promise.all(this.actors.map((actor) => this.compare(actor)))));
    found.push(...this.actors.flatMap((actor) => this.findStrayWrites(actor)));
    [this.earlierClaims, this.claims] = [this.claims, []];
    return [...found.filter((fault) => fault !== undefined), ...this.devices.crashes];
  }

  private async checkClaim(claim: Claim) {
    const find = () => faultOf(claim, this.claims);
    const place = claim.kept?.refusalAt;
    if (place && (await lasting(find, 12))) {
      await claim.actor.putFormsAway();
      await goTo(claim.actor.page, place);
    }
    const fault = await lasting(find);
    if (!claim.accepted && !(await claim.count())) claim.actor.hasFailedWrite = true;
    return fault && `“${claim.step}” ${fault}.`;
  }

  private findStrayWrites(actor: Actor) {
    const asked = [...this.earlierClaims, ...this.claims];
    const stray = strayWrites(actor, this.callsChecked.get(actor) ?? 0, asked);
    this.callsChecked.set(actor, actor.wifi.calls.length);
    return stray.map(({ line }) => `${actor.name}'s device sent ${line}, which no tap asked for.`);
  }

  private async compare(actor: Actor) {
    const { page } = actor;
    await actor.clearDesk();
    const path = pathOf(page);
    if (FETCHED_ON_ENTRY.includes(path)) {
      await goTo(page, "/lists");
      await goTo(page, path);
    }
    const fresh = await freshTwin(this.devices, page);
    const difference = await lasting(async () => {
      await actor.clearDesk();
      if (addressOf(fresh) !== addressOf(page)) await fresh.goto(addressOf(page));
      await makeSameChoices(page, fresh);
      const { calls, hasSocket, quietMs } = wifi(fresh);
      const [open, wanted] = await Promise.all([
        read(page, actor.answers),
        read(fresh, actor.answers),
      ]);
      const isLoaded = hasSocket && quietMs > 300 && wanted.length > 0;
      const busy = `The fresh one never comes to rest: ${calls.slice(-5).map(({ line }) => line)}`;
      return differenceOf(open, wanted) ?? (isLoaded ? undefined : busy);
    });
    this.figures.comparisons += 1;
    if (difference)
      return `${actor.name}'s ${addressOf(page)} differs from a fresh one:\n${difference}`;
    await this.devices.remove(fresh.context());
  }
}
