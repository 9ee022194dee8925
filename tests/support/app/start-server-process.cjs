const { fork } = require("node:child_process");

/** Jest's global set-up. The process ends with Jest, whose workers inherit its address. */
module.exports = async () => {
  const child = fork(require.resolve("../server-process.ts"), { execArgv: ["--import", "tsx"] });
  process.env.SERVER_PROCESS_URL = await new Promise((resolve, reject) => {
    child.once("message", resolve);
    child.once("exit", () => reject(new Error("The test servers' process did not start.")));
  });
  child.unref();
  child.channel.unref();
};
