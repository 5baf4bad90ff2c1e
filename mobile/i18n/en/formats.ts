export const formats = {
  title: "Pairing and ranking",
  label: "Format",
  name: { standard: "Standard", winPath: "Win path", twentyNil: "20–0", custom: "Custom" },
  onEvent: "%{name} format",
  does: {
    standard: "Ranks by points, then strength of schedule, and pairs by the standings.",
    winPath:
      "Pairs those who won and lost in the same rounds, and breaks ties by opponents' win rate and total VP, as Games Workshop recommends.",
    twentyNil:
      "Each game shares 20 battle points by the gap in VP, which rank and pair the players.",
    custom: "Choose the measures that rank players, and how a score group is paired.",
  },
  rankedBy: "Ranked by",
  pairedBy: "Paired by",
  // Short enough for one line beside a switch and two arrows.
  measures: {
    points: "Points",
    battlePoints: "Battle points",
    strengthOfSchedule: "Schedule",
    opponentWinRate: "Opp. win rate",
    vpDifference: "VP difference",
    totalVp: "Total VP",
    averageVp: "Average VP",
  },
  tieBreaks: "Tie-breaks",
  tieBreak: "Tie-break %{place}",
  unused: "Not used",
  tieBreakHint: "Drag what should decide first to the top. Players level on all share a rank.",
  order: { standings: "Standings", winPath: "Win path", random: "Random" },
  orderHint: {
    standings: "Players on the same score meet in the order of the standings.",
    winPath: "Players on the same score meet those who won and lost in the same rounds.",
    random: "Players on the same score are drawn by lot.",
  },
  scale: { drawWithin: "Even within", step: "VP a point", bye: "Bye BP" },
  scaleHint:
    "A gap of up to %{drawWithin} VP gives 10–10, and each %{step} VP beyond it moves a battle point. A bye is worth %{bye}.",
  rotate: "Rotate tables",
  rotateHint: "Keeps players off tables that they have played on.",
  change: {
    question: "Change the format now?",
    nobody: "Nobody's rank changes. Published rounds stay as they are.",
    moves: {
      one: "1 player changes rank. Published rounds stay as they are.",
      other: "%{count} players change rank. Published rounds stay as they are.",
    },
    ranks: "%{from} → %{to}",
    all: "Show all %{count}",
    confirm: "Change the format",
  },
  logged: {
    ranking: "Ranked by: %{ranking}",
    pairingOrder: "Paired by: %{order}",
    battleScale: "10–10 within %{drawWithin} VP, steps of %{step} VP, bye %{bye} BP",
    rotation: { on: "Tables rotate", off: "Tables don't rotate" },
    pointsLimit: "Armies of %{count} points",
    noPointsLimit: "No points limit",
    noClub: "No club",
  },
};
