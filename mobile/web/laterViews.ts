// What a browser fetches after its first screen is up. Whoever imports one of these files gets an
// `Awaited` in place of each export, so they must export only components.
export const laterViews: Record<string, () => Record<string, unknown>> = {
  CountryField: () => require("../components/CountryField"),
  QrCode: () => require("../components/QrCode"),
  SignInScreen: () => require("../views/account/SignInScreen"),
  SnapshotFacts: () => require("../views/armies/SnapshotFacts"),
  SnapshotText: () => require("../views/armies/SnapshotText"),
  BoardScreen: () => require("../views/board/BoardScreen"),
  AnnouncementForm: () => require("../views/desk/AnnouncementForm"),
  EditorScreens: () => require("../views/editor/EditorScreens"),
  DetailsSheet: () => require("../views/events/DetailsSheet"),
  InviteScreen: () => require("../views/events/InviteScreen"),
  RequestsScreen: () => require("../views/events/RequestsScreen"),
  ShareSheet: () => require("../views/events/ShareSheet"),
  ImportScreen: () => require("../views/imports/ImportScreen"),
  ListBuilderScreen: () => require("../views/lists/ListBuilderScreen"),
  ListsScreen: () => require("../views/lists/ListsScreen"),
  PasteScreen: () => require("../views/lists/PasteScreen"),
  ClockForms: () => require("../views/live/ClockForms"),
  LogScreen: () => require("../views/log/LogScreen"),
  ForfeitForm: () => require("../views/match/ForfeitForm"),
  MatchScreen: () => require("../views/match/MatchScreen"),
  ResultForm: () => require("../views/match/ResultForm"),
  ScoreSheet: () => require("../views/match/ScoreSheet"),
  NotificationsScreen: () => require("../views/notifications/NotificationsScreen"),
  ProfileScreen: () => require("../views/profile/ProfileScreen"),
  ReviewListScreen: () => require("../views/review/ReviewListScreen"),
  ReviewQueueScreen: () => require("../views/review/ReviewQueueScreen"),
  ClubForm: () => require("../views/roster/ClubForm"),
  RosterScreen: () => require("../views/roster/RosterScreen"),
  ControlScreen: () => require("../views/rounds/ControlScreen"),
  Scorecard: () => require("../views/scorecard/Scorecard"),
  SettingsScreen: () => require("../views/settings/SettingsScreen"),
  AppLinkScreen: () => require("../views/shell/AppLinkScreen"),
  NotFoundScreen: () => require("../views/shell/NotFoundScreen"),
  StaffScreen: () => require("../views/staff/StaffScreen"),
  BestInFaction: () => require("../views/standings/BestInFaction"),
  StatsScreen: () => require("../views/stats/StatsScreen"),
  ChangedListAlert: () => require("../views/submissions/ChangedListAlert"),
  LateRequestSheet: () => require("../views/submissions/LateRequestSheet"),
  SubmitSheet: () => require("../views/submissions/SubmitSheet"),
  TerrainScreen: () => require("../views/terrain/TerrainScreen"),
  CheckoutScreen: () => require("../views/tickets/CheckoutScreen"),
  TicketsScreen: () => require("../views/tickets/TicketsScreen"),
};

/** Runs only the file that has the view's name, if there is one. */
export function findView(name: string) {
  const load = laterViews[name] ?? Object.values(laterViews).find((each) => name in each());
  return load?.()[name];
}
