import { splitAtWebAddresses } from "./webAddresses";

test.each([
  ["Pack: https://example.com/pack.pdf.", ["https://example.com/pack.pdf"]],
  [
    "(see http://example.com/a_(b)), or www.example.org!",
    ["http://example.com/a_(b)", "https://www.example.org"],
  ],
  [
    "Chat on discord.gg/abc\nHTTPS://EXAMPLE.COM/?a=1&b=2",
    ["https://discord.gg/abc", "HTTPS://EXAMPLE.COM/?a=1&b=2"],
  ],
  ["Bring dice.No proxies, 2.000 pts, 9.30/10.00", []],
  ["to@example.com mailto:to@example.com tel:+4912345 ftp://example.com/a //example.com/a", []],
  ["javascript:alert(1) <b>bold</b> [here](data:text/html,x)", []],
])("%j links to %j, and loses no text", (text, urls) => {
  const parts = splitAtWebAddresses(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(parts.map((part) => part.text).join("")).toBe(text);
});
