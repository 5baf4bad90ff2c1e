export const staff = {
  title: "Staff",
  email: "E-mail address",
  role: "Role",
  add: "Add to staff",
  added: "%{email} is on the staff. They find this event under Organizing.",
  roles: { owner: "Owner", organizer: "Organizer", judge: "Judge" },
  groups: { organizer: "Organizers", judge: "Judges" },
  rights: {
    judge:
      "Results, the clock, list review, check-in, walk-ins, passes, drops and notes on players.",
    organizer: "A judge's work, and pairing, settings, invitations, requests, tickets and terrain.",
  },
  become: { organizer: "Make an organizer", judge: "Make a judge" },
  remove: "Remove from staff",
  removed: "%{email} is off the staff.",
  emptyTitle: "You run this event alone",
  empty: "Add judges and organizers, and each works from their own phone.",
  notes: {
    title: "Notes",
    count: { one: "1 note", other: "%{count} notes" },
    label: "New note",
    hint: "Such as a warning or a card. Only staff see it.",
    add: "Add note",
    erase: "Erase note",
    eraseTitle: "Erase this note?",
  },
};
