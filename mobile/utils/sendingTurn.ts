// Only a browser has several tabs to take turns.
export const takeTurn = (_name: string) => true;
export function endTurn(_name: string) {}
