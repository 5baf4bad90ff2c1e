/** Only a browser has a page to reload or close. */
export const askBeforeUnload = () => () => {};
