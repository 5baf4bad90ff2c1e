import PhoneEnvironment from "@react-native/jest-preset/jest/react-native-env.js";
import { tsImport } from "tsx/esm/api";

// Loaded by Node and not by Jest, whose phone has neither sockets nor SQLite.
const backstage = tsImport("../../../server/testing/backstage.ts", import.meta.url);

export default class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.backstage = await backstage;
  }
}
