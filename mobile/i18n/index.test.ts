import { t } from ".";

test("picks the plural form", () => {
  expect(t("common.needAttention", { count: 1 })).toBe("1 needs attention");
  expect(t("common.needAttention", { count: 0 })).toBe("0 need attention");
  expect(t("common.needAttention", { count: 7 })).toBe("7 need attention");
});

test.each(["%{value}", "$& $1 $$", "_#$#_", "{{value}}", "<b>"])(
  "a name of %s stays text",
  (label) => {
    expect(t("common.labelled", { label, value: "x" })).toBe(`${label}, x`);
  },
);
