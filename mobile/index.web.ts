// A browser gets the app in three parts, and works on each while the next one downloads: the
// libraries and the data, the screens that links lead to, and all other views.
import { fetchChunk } from "./web/chunks";

const screens = fetchChunk("screens");
const { prefetchFirstScreen }: typeof import("./web/groundwork") = require("./web/groundwork");
const replies = prefetchFirstScreen(location.pathname);

void screens.then(() => import("./web/App")).then(({ showApp }) => showApp(replies));
