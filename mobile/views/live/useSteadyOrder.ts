import { useTouchHold } from "./useTouchHold";

/**
 * While a finger is on the list, its rows keep their places and only their contents change. They
 * come and go again once it has lifted, or at once when the reader asks for another `view`.
 */
export function useSteadyOrder<Item extends { id: string }>(
  arranged: Item[],
  all: Item[],
  view: string,
) {
  const { held, touchHandlers } = useTouchHold<{ view: string; ids: string[] }>((earlier) =>
    earlier?.view === view ? earlier : { view, ids: arranged.map(({ id }) => id) },
  );
  if (held?.view !== view) return { items: arranged, touchHandlers };
  const byId = new Map(all.map((item) => [item.id, item]));
  return { items: held.ids.flatMap((id) => byId.get(id) ?? []), touchHandlers };
}
