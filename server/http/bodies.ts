import type { FastifyInstance, FastifyRequest, onRequestHookHandler } from "fastify";
import { limits } from "../limits";
import { invalidInput, notJson } from "./errors";

/** No contract looks deeper into a body. */
const DEEPEST_FIELD = 4;

/** Clients label a missing body in all sorts of ways, and mean the same by each. */
const ignoreTypeOfEmptyBody: onRequestHookHandler = ({ headers }, _reply, done) => {
  if (!headers["transfer-encoding"] && !Number(headers["content-length"])) {
    delete headers["content-type"];
  }
  done();
};

/** A body of another type is refused, unless it is empty or the call reads none. */
export function acceptJsonBodies(app: FastifyInstance) {
  app.addHook("onRequest", ignoreTypeOfEmptyBody);
  app.removeContentTypeParser("text/plain");
  app.addContentTypeParser("*", { parseAs: "buffer" }, (request, body, done) =>
    done(body.length > 0 && request.routeOptions.schema?.body ? notJson() : null),
  );
}

/** A schema checks every item before it counts them, which for a million takes seconds. */
function refuseHugeArrays(value: unknown, path: string[]) {
  if (typeof value !== "object" || value === null || path.length > DEEPEST_FIELD) return;
  if (Array.isArray(value) && value.length > limits.arrayItems) {
    throw invalidInput(path.join(".") || "body", "This has far too many items.");
  }
  for (const [key, inner] of Object.entries(value)) refuseHugeArrays(inner, [...path, key]);
}

export async function checkBody(request: FastifyRequest) {
  request.body ??= {};
  refuseHugeArrays(request.body, []);
}
