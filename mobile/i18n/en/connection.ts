export const connection = {
  offline: "You're offline.",
  tooSlow: "The server is taking too long. Try again.",
  unreadable: "The server's reply can't be read. This app may need an update.",
  notStored: "This device couldn't store the change. Free some space, then try again.",
  signIn: "Sign in",
  signInTitle: "Sign in to continue",
  signInMessage: "It takes an e-mail address and a minute.",
  server: {
    title: "Server",
    intro: "Enter the address of your club's or your event's server. Its organizer has it.",
    label: "Server address",
    hint: "For example events.example.org or 192.168.1.20:3000",
    connect: "Connect",
    notFound:
      "No Tournament Manager server answers at this address. On Android, if the Wi-Fi has no internet, choose “stay connected” when the phone asks, or turn off mobile data.",
    tooOld: "This server is older than the app. Ask its organizer to update it.",
    sameServer:
      "If your server has only moved to a new address, you stay signed in and lose nothing.",
    another:
      "This is not the server that you are signed in to. Connecting signs you out of that one.",
    signOutAndConnect: "Sign out and connect",
    relayed:
      "Your server doesn't know this address as its own. Enter the one that the server shows.",
  },
  stranger: {
    title: "Another server answers at this address",
    message:
      "Your sign-in and anything unsent stay on this device. If your server has moved, ask the organizer for its new address. To use this one, you sign in again.",
    changeAddress: "Change address",
    accept: "Use this server",
  },
  share: {
    localTitle: "Phones can't open this link yet",
    local:
      "It works only on the server's own computer. Put that on the hall's network, and start the server with “npm run venue” or --venue.",
    notCopied: "Copying didn't work. Select the link and copy it by hand.",
  },
};
