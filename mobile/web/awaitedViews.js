// Stands in for each file that laterViews.ts names.
const { createElement } = require("react");

const views = { __esModule: true };

module.exports = new Proxy(views, {
  get: (_, name) =>
    (views[name] ??= (props) => createElement(require("./Awaited").Awaited, { name, props })),
});
