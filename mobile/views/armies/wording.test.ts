import { type ListContent, compareLists } from "../../../core/lists";
import { EXPORTS, UNITS } from "../../../core/lists/testing/exports";
import { listWith } from "../../../core/lists/testing/lists";
import { describeChange } from "./wording";

const unit = (name: string, points: number) => ({ name, count: 1, points });

test.each<[Partial<ListContent>, string]>([
  [
    { units: [...UNITS.slice(1), unit("Mek", 130), unit("Dread", 200)] },
    "2 units added, 1 removed, +35 points",
  ],
  [{ units: UNITS.slice(0, 2) }, "1 unit removed, −320 points"],
  [{ units: [{ ...unit("Scrap Baron", 295), count: 2 }, ...UNITS.slice(1)] }, "1 unit changed"],
  [{ units: [...UNITS].reverse() }, "units reordered"],
  [{ faction: "Necrons", pointsLimit: 2000 }, "faction changed, points limit changed"],
  [{ rawText: "With a bigger wrench" }, "text edited"],
])("sums up change %#", (edit, words) => {
  expect(describeChange(compareLists(listWith(), listWith(edit)))).toBe(words);
});

test("names a swapped weapon and a new Warlord", () => {
  const rawText = EXPORTS["official app"].text;
  const edited = rawText
    .replace("  • Warlord\n", "")
    .replace("1x Spiked wheels", "1x Ram\n  • Warlord");
  expect(describeChange(compareLists(listWith({ rawText }), listWith({ rawText: edited })))).toBe(
    "Gun Wagon: Spiked wheels → Ram; Warlord: Scrap Baron → Gun Wagon",
  );
});
