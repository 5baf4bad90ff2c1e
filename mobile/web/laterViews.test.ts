import { findView, laterViews } from "./laterViews";

test.each(Object.entries(laterViews))(
  "%s exports only components, each found by name",
  (_, load) => {
    for (const [name, view] of Object.entries(load())) {
      expect(name).toMatch(/^[A-Z][a-z]/);
      expect(view).toBeInstanceOf(Function);
      expect(findView(name)).toBe(view);
    }
  },
);
