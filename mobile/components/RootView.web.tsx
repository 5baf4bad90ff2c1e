/** A browser does without the gesture and sheet libraries, and so needs no root for them. */
export { Fragment as RootView } from "react";
