export const demo = {
  title: "Demo",
  role: { player: "Player", organizer: "Organizer" },
  signInAs: { player: "Sign in as a player", organizer: "Sign in as an organizer" },
  whatToTry: "What to try",
  changedList: {
    title: "Resubmit a changed list",
    hint: "As a player, in one tap",
  },
  liveRound: {
    title: "Follow a live round",
    hint: "As a player, with running scores",
  },
  pairing: {
    title: "Pair the next round",
    hint: "As the organizer, with live standings",
  },
};
