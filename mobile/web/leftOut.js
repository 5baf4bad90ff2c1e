// Stands in for each of the unused modules. Whatever is taken from it says so once it is used.
const explain = (name) =>
  function () {
    throw new Error(`The web build leaves out ${name}. See web/unusedModules.js.`);
  };

module.exports = new Proxy(
  {},
  { get: (_, name) => name === "__esModule" || explain(String(name)) },
);
