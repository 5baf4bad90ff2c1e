export const account = {
  signIn: {
    title: "Sign in",
    emailTitle: "Join events and keep your lists",
    emailMessage:
      "You sign in with a one-time code and no password. A new address gets an account.",
    expiredTitle: "Your sign-in has ended",
    expiredMessage: "Sign in again as %{email}. Anything unsent is kept, and goes out then.",
    expiredNotice: "Sign in again to see your events. Anything unsent is kept until then.",
    email: "E-mail address",
    sendCode: "Send code",
    mailed: {
      title: "Check your mail",
      message: "A code and a link are on their way to %{email}. Mail can take a few minutes.",
    },
    printed: {
      title: "Get your code from the organizer",
      message:
        "This server sends no mail. The code for %{email} is printed in its terminal, and works for %{minutes} minutes.",
    },
    atHand: {
      title: "Enter your code",
      message: "Type all 6 or 20 digits of the code for %{email}, or paste its link.",
    },
    haveCode: "I have a code",
    code: "Code",
    noCode: "That text doesn't hold one clear code. Paste the code or the link alone.",
    link: {
      title: "Sign in with your link",
      message: "This signs you in on this device as %{email}.",
      otherTitle: "This link is for another address",
      otherMessage:
        "You're signed in as %{current}. To use the link for %{email}, sign out in Settings and open it again.",
      stay: "Stay signed in",
      useCode: "Get a new code",
    },
    resend: "Send a new code",
    resent: "A new code is on its way.",
    changeAddress: "Change address",
    welcomeTitle: "What should we call you?",
    welcomeMessage: "Other players see your name in pairings and standings.",
    continue: "Continue",
  },
  profile: {
    displayName: "Display name",
    nationality: "Nationality",
    nationalityHint: "Organizers can use it to keep compatriots apart in pairings.",
    chooseCountry: "Choose a country",
    noCountry: "Choose your country.",
  },
  settings: {
    title: "Settings",
    account: "Account",
    editProfile: "Name and nationality",
    chooseName: "Choose a name",
    saved: "Saved",
    theme: "Theme",
    themes: { system: "System", light: "Light", dark: "Dark" },
    changeServer: "Change server",
  },
  unsent: {
    one: "1 score, list or edit is only on this device, and will be lost.",
    other: "%{count} scores, lists or edits are only on this device, and will be lost.",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "Your data leaves this device. What the server has is there when you sign in again.",
    confirm: "Sign out of this device",
    confirmLoss: "Sign out and lose unsent work",
    done: "Signed out",
  },
  deletion: {
    action: "Delete account",
    title: "Delete your account?",
    message:
      "Your name, address and lists are erased, and you leave the events you're in. Your results stay under “Deleted player”. This can't be undone.",
    confirm: "Delete my account",
    done: "Your account is deleted",
  },
};
