export const rounds = {
  rules: {
    name: { repeat: "Repeat games", faction: "Same faction", nationality: "Same nation" },
    priority: "Priority %{place}",
    off: "Allowed",
    moveUp: "Move %{rule} up",
    moveDown: "Move %{rule} down",
    hint: "Pairing avoids whatever is switched on. Drag what matters most to the top.",
  },
};
