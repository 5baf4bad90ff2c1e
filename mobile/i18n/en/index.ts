import { account } from "./account";
import { appLink } from "./appLink";
import { common } from "./common";
import { connection } from "./connection";
import { demo } from "./demo";
import { door } from "./door";
import { events } from "./events";
import { formats } from "./formats";
import { imports } from "./imports";
import { lists } from "./lists";
import { live } from "./live";
import { log } from "./log";
import { match } from "./match";
import { notifications } from "./notifications";
import { repair } from "./repair";
import { review } from "./review";
import { roster } from "./roster";
import { rounds } from "./rounds";
import { staff } from "./staff";
import { standings } from "./standings";
import { stats } from "./stats";
import { terrain } from "./terrain";
import { tickets } from "./tickets";
import { writes } from "./writes";

export const en = {
  account,
  appLink,
  common,
  connection,
  demo,
  door,
  events,
  formats,
  imports,
  lists,
  live,
  log,
  match,
  notifications,
  repair,
  review,
  roster,
  rounds,
  staff,
  standings,
  stats,
  terrain,
  tickets,
  writes,
};
