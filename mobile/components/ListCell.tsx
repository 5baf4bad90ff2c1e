/** On a phone a covered screen keeps its layout, so FlashList's own cell serves. */
export const ListCell = undefined;
