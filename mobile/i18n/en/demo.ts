export const demo = {
  title: "Demo",
  role: { player: "Player", organizer: "Organizer" },
  signInAs: { player: "Sign in as a player", organizer: "Sign in as an organizer" },
  whatToTry: "What to try",
  changedList: {
    title: "Resubmit a changed list",
    hint: "As a player who edited theirs after submitting it",
  },
  liveRound: {
    title: "Follow a live round",
    hint: "As a player, with your table and every running score",
  },
  pairing: {
    title: "Pair the next round",
    hint: "As the organizer. Publish it, and watch the standings move",
  },
};
