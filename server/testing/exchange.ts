import { once } from "node:events";
import { Agent, type IncomingMessage, type RequestOptions, request } from "node:http";
import { finished } from "node:stream/promises";
import { gunzipSync } from "node:zlib";

export type Reply = Pick<Response, "ok" | "status" | "headers" | "text" | "json">;

const agent = new Agent({ keepAlive: true });

/** One request and its whole reply. `fetch` costs as much as the server takes to answer it. */
export async function exchange(url: URL, options: RequestOptions, body?: string): Promise<Reply> {
  const headers = {
    "accept-encoding": "gzip",
    ...(body !== undefined && { "content-length": Buffer.byteLength(body) }),
    ...options.headers,
  };
  const outgoing = request(url, { ...options, headers, agent });
  // A server may refuse a body, and hang up, before all of it is sent.
  outgoing.on("error", () => {});
  const [incoming] = (await once(outgoing.end(body), "response")) as [IncomingMessage];
  const chunks: Buffer[] = [];
  await finished(incoming.on("data", (chunk: Buffer) => chunks.push(chunk)));

  const bytes = Buffer.concat(chunks);
  const isZipped = incoming.headers["content-encoding"] === "gzip";
  const text = async () => String(isZipped ? gunzipSync(bytes) : bytes);
  const status = incoming.statusCode ?? 0;
  return {
    status,
    ok: status < 300,
    get headers() {
      return new Headers(incoming.headers as Record<string, string>);
    },
    text,
    json: async () => JSON.parse(await text()),
  };
}
