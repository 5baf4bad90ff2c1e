// Babel, set up as Metro sets it up for Hermes. Compiling the libraries is a third of a first run,
// and only a file that names EXPO_OS differs between the phones, so the rest is compiled once.
const { createTransformer } = require("babel-jest");
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const babelFor = (platform) =>
  createTransformer({
    inputSourceMap: false,
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
  });

const pause = (ms) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

function keptIn(folder, make) {
  const file = path.join(folder, "compiled.json");
  // All workers begin with the same libraries, so the others wait a while for the first.
  const isFirst = mkdirSync(folder, { recursive: true }) !== undefined;
  for (let tries = isFirst ? 0 : 1000; tries > 0 && !existsSync(file); tries--) pause(5);
  if (existsSync(file)) return JSON.parse(readFileSync(file, "utf8"));
  const made = make();
  // Another worker must not read half a file.
  writeFileSync(`${file}.${process.pid}`, JSON.stringify(made));
  renameSync(`${file}.${process.pid}`, file);
  return made;
}

/** Every test file loads the libraries anew, and their source maps are most of their size. */
function compile(babel, source, file, options) {
  const { code, map } = babel.process(source, file, options);
  if (!file.includes("node_modules")) return { code, map };
  return { code: code.replace(/\n\/\/# sourceMappingURL=data:.*$/, "") };
}

exports.createTransformer = ({ platform }) => {
  const [own, either] = [babelFor(platform), babelFor("ios")];
  return {
    canInstrument: true,
    getCacheKey: own.getCacheKey,
    process(source, file, options) {
      if (source.includes("EXPO_OS")) return compile(own, source, file, options);
      const key = either.getCacheKey(source, file, { ...options, configString: "" });
      const kept = path.join(options.config.cacheDirectory, "eitherPhone", key);
      return keptIn(kept, () => compile(either, source, file, options));
    },
  };
};
