import {
  type Compilable,
  type CompiledQuery,
  type InsertQueryNode,
  type KyselyPlugin,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
} from "kysely";
import { LRUCache } from "lru-cache";
import type { Db } from "./database";

/** Of one query's kept shapes together, since lists come in many lengths. */
const KEPT_CHARACTERS = 100_000;

/** Gathers the texts and numbers, and describes what lies around them. */
function shapeOf(input: unknown, values: unknown[]): string {
  if (typeof input === "string" || typeof input === "number") return (values.push(input), "?");
  if (typeof input !== "object" || input === null) return String(input);
  let shape = Array.isArray(input) ? "[" : "{";
  for (const key in input) shape += `${key}:${shapeOf(input[key as keyof object], values)},`;
  return `${shape}}`;
}

/** A symbol throws where it is calculated with or put into a text. */
function withBlanks(input: unknown, blanks: symbol[]): unknown {
  if (typeof input === "string" || typeof input === "number") {
    return (blanks[blanks.length] = Symbol("a prepared query's value"));
  }
  if (typeof input !== "object" || input === null) return input;
  if (Array.isArray(input)) return input.map((inner) => withBlanks(inner, blanks));
  return Object.fromEntries(
    Object.entries(input).map(([key, inner]) => [key, withBlanks(inner, blanks)]),
  );
}

/**
 * For a query that a whole hall sets off. Building one costs more than running it, so `build` runs
 * once for each engine and shape of its input: the lengths of lists, and what is null or a flag.
 * It may only pass the input's texts and numbers on as values, and never look at them.
 */
export function prepared<Input extends unknown[], Row>(
  build: (db: Db, ...input: Input) => Compilable<Row>,
) {
  type Filler = (values: unknown[]) => CompiledQuery<Row>;
  const fillersByEngine = new WeakMap<object, LRUCache<string, Filler>>();

  function compileWithBlanks(db: Db, input: Input): Filler {
    const blanks: symbol[] = [];
    const query = build(db.withoutPlugins(), ...(withBlanks(input, blanks) as Input)).compile();
    const placeOf = new Map<unknown, number>(blanks.map((blank, place) => [blank, place]));
    const places = query.parameters.map((parameter) => placeOf.get(parameter) ?? -1);
    return (values) => ({
      ...query,
      parameters: places.map((place, at) => (place < 0 ? query.parameters[at] : values[place])),
    });
  }

  function compile(db: Db, input: Input) {
    const values: unknown[] = [];
    const shape = shapeOf(input, values);
    const { adapter } = db.getExecutor();
    let fillers = fillersByEngine.get(adapter);
    if (!fillers) {
      fillers = new LRUCache({ maxSize: KEPT_CHARACTERS, sizeCalculation: (_, key) => key.length });
      fillersByEngine.set(adapter, fillers);
    }
    let fill = fillers.get(shape);
    if (!fill) fillers.set(shape, (fill = compileWithBlanks(db, input)));
    return fill(values);
  }

  return async (db: Db, ...input: Input) => {
    const query = compile(db, input);
    for (const plugin of db.getExecutor().plugins) {
      if (plugin instanceof InsertWatch) plugin.notice(query);
    }
    return (await db.executeQuery(query)).rows;
  };
}

/** A plugin that sees every insert. Kysely itself shows a plugin no prepared query. */
export class InsertWatch implements KyselyPlugin {
  constructor(
    private readonly db: Db,
    private readonly onInsert: (table: string | undefined, values: readonly unknown[]) => void,
  ) {}

  notice({ query, parameters }: CompiledQuery) {
    if (query.kind !== "InsertQueryNode") return;
    this.onInsert((query as InsertQueryNode).into?.table.identifier.name, parameters);
  }

  transformQuery({ node, queryId }: PluginTransformQueryArgs) {
    if (node.kind === "InsertQueryNode") {
      this.notice(this.db.getExecutor().compileQuery(node, queryId));
    }
    return node;
  }

  async transformResult({ result }: PluginTransformResultArgs) {
    return result;
  }
}
