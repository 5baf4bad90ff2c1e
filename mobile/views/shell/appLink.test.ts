/** @jest-environment ./testing/wholeApp/environment.mjs */
import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import { screenPaths } from "../../../core/screenPaths";
import type { TestServer } from "../../../server/testing/testServer";
import {
  backstage,
  button,
  launch,
  meanwhile,
  see,
  server,
  tap,
  type,
} from "../../testing/wholeApp";
import { appLink } from "../../utils/appLink";
import { chooseServer, serverAddress } from "../../utils/serverAddress";
import { session } from "../../utils/session";

async function linkToEventOn(host: TestServer) {
  const { tournament } = await backstage.eventWithPlayers(host, 0, { name: "Linked Open" });
  return appLink(host.url, screenPaths.event(tournament.id));
}

const seeEvent = () => see(/^Organized by/);
const forgetServer = () => chooseServer(null as never);

test("the first start asks for an address", async () => {
  await linkToEventOn(server);
  await forgetServer();
  await launch(null);
  await type("Server address", server.url);
  await tap("Connect");
  await button(/Linked Open/);
});

test("a first start by link needs no typing", async () => {
  await forgetServer();
  await launch(null, await linkToEventOn(server));
  await see(server.url);
  await tap("Connect");
  await seeEvent();
  await tap("Back");
  await button(/Linked Open/);
});

test("a link to the app's own server opens its screen at once", async () => {
  await launch(await server.signUp(), await linkToEventOn(server));
  await seeEvent();
  expect(session.get().token).toBeTruthy();
});

test("a link to another server changes nothing until the user agrees", async () => {
  const other = await backstage.startTestServer();
  try {
    const link = await linkToEventOn(other);
    await launch(await server.signUp(), link);
    await see("Change to this server?");
    await tap("Not now");
    await button("Create");
    expect(serverAddress()).toBe(server.url);
    expect(session.get().token).toBeTruthy();

    act(() => router.navigate(link.replace(/^\w+:\//, "")));
    await tap("Connect");
    await tap("Sign out and connect");
    await seeEvent();
    expect(serverAddress()).toBe(other.url);
    expect(session.get().token).toBeFalsy();
  } finally {
    await meanwhile(other.close());
  }
});

test("a link to a server that is down says so, and keeps the sign-in", async () => {
  const other = await backstage.startTestServer();
  await other.close();
  await launch(await server.signUp(), appLink(other.url, "/"));
  await tap("Connect");
  await see(/answers at this address/);
  expect(session.get().token).toBeTruthy();
});

test("a link whose address could mislead is not offered", async () => {
  await launch(null, appLink("http://club.localhost@127.0.0.1", "/"));
  await see("Page not found");
});
