import { findBattleSize } from "../names";
import type { HeaderFacts } from "./headerFacts";
import type { Layout } from "./layout";
import type { Line } from "./lines";
import { anyPrice, setOffNumber } from "./price";
import { ATTACHMENT_KEY } from "./vocabulary";

/** The lines with a price that is not a unit's, a heading's, an enhancement's or the army's own. */
export function uncountedPrices(lines: Line[], units: Layout["units"], facts: HeaderFacts) {
  const unitAt = new Set(units.map(({ index }) => index));
  const firstUnit = units[0]?.index ?? lines.length;
  return lines
    .filter((line, index) => {
      if (unitAt.has(index) || line.divider || (line.framed && !line.price?.after)) return false;
      if (line.field && !ATTACHMENT_KEY.test(line.field.key)) return false;
      const price = anyPrice(line.text) ?? (index > firstUnit ? setOffNumber(line.text) : null);
      if (!price || price.points === 0 || findBattleSize(price.before)) return false;
      return index > firstUnit || ![facts.statedTotal, facts.pointsLimit].includes(price.points);
    })
    .map(({ text }) => text);
}
