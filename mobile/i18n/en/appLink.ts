export const appLink = {
  installed: "Got the app?",
  open: "Open in the app",
  needsApp: "If it is installed on this phone",
  dismiss: "Stay in the browser",
  title: "Open link",
  connectQuestion: "Connect to this server?",
  changeQuestion: "Change to this server?",
  trust: "Go on only if the link comes from your club or your event's organizer.",
  notNow: "Not now",
};
