/** Ways in which a JSON feed goes wrong, as rows for `test.each`: a name and a scripted reply. */
export const FEED_FAULTS = [
  ["hangs", { hang: true }],
  ["fails", { status: 500 }],
  ["sends nothing", { body: "" }],
  ["sends a web page", { body: "<html>Down for maintenance</html>" }],
  ["sends other JSON", { body: '{"error":"Try later"}' }],
];

/** For `changeFeeds`, so that a test need not wait long for a feed that hangs. */
export function withShortTimeout(settings) {
  return { ...settings, timeoutMs: 2000 };
}
