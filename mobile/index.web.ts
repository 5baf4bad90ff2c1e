// A browser gets the app in three parts, and works on each while the next one downloads: the
// data layer, the screens that links lead to, and all other views.
import "@expo/metro-runtime";
import { fetchChunk } from "./web/chunks";

// Expo's own loader, for a page that names no chunks. Importing all of Expo would bring React DOM.
require("expo/src/async-require");

// Asked for before anything else runs, which is why the rest isn't imported above.
const screens = fetchChunk("screens");
const { layGroundwork }: typeof import("./web/groundwork") = require("./web/groundwork");
const replies = layGroundwork();

void screens.then(() => import("./web/App")).then(({ showApp }) => showApp(replies));
