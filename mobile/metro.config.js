// Expo's defaults, but for the web's release build, which leaves out what is never called and
// puts off what a first screen doesn't need.
const { getDefaultConfig } = require("expo/metro-config");
const { readFileSync } = require("node:fs");
const { join, relative, sep } = require("node:path");
const unusedModules = require("./web/unusedModules");

const inWeb = (path) => join(__dirname, "web", path);

const unused = Object.entries(unusedModules).flatMap(([name, paths]) =>
  paths.map((path) => join(sep, "node_modules", name, path)),
);

const laterViews = inWeb("laterViews.ts");
const later = [...readFileSync(laterViews, "utf8").matchAll(/require\("(.+)"\)/g)].map(([, path]) =>
  inWeb(`${path}.tsx`),
);

function standInFor(file, importer) {
  if (unused.some((path) => file.includes(path))) return inWeb("leftOut.js");
  if (later.includes(file) && importer !== laterViews) return inWeb("awaitedViews.js");
}

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  if (platform !== "web" || context.dev || found.type !== "sourceFile") return found;
  const filePath = standInFor(found.filePath, context.originModulePath) ?? found.filePath;
  return { ...found, filePath };
};

// A library's module runs when it is first used. The app's own run when they are imported, as on
// a phone, since stores and outboxes register themselves then.
const isOwn = (file) => !relative(__dirname, file).split(sep).includes("node_modules");
const ownFiles = new Proxy({}, { has: (_, file) => isOwn(file) });
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, options, ...rest) => {
  const defaults = await getTransformOptions(entries, options, ...rest);
  if (options.platform !== "web" || options.dev) return defaults;
  const inlineRequires = { blockList: ownFiles };
  return { ...defaults, transform: { ...defaults.transform, inlineRequires } };
};

module.exports = config;
