import { parseEnv } from "node:util";

import { expect, test } from "vitest";

import { readConfig } from "../../src/config";

const REQUIRED = {
  DATABASE_URL: "postgres://skyglint@localhost/skyglint",
  AUTH_SECRET: "mJ4vN0q8Zr2TbX7kLw5YhC1sPd9FgA3uEo6iRn+B",
  SMTP_URL: "smtp://127.0.0.1:2525",
  MAIL_FROM: "Skyglint <hello@skyglint.test>",
  OPERATOR_EMAIL: "operator@skyglint.test",
};

test("the five required settings are enough", () => {
  expect(readConfig(REQUIRED)).toMatchObject({ PORT: 3000, TRUSTED_PROXIES: 0 });
});

test.each(Object.keys(REQUIRED))("a missing %s is named", (name) => {
  expect(() => readConfig({ ...REQUIRED, [name]: undefined })).toThrow(name);
});

test.each(["secret", "changeme".repeat(5)])("the weak secret %s is refused", (AUTH_SECRET) => {
  expect(() => readConfig({ ...REQUIRED, AUTH_SECRET })).toThrow("32 or more random characters");
});

test("a blank setting takes its default", () => {
  expect(readConfig({ ...REQUIRED, PORT: " " }).PORT).toBe(3000);
});

test("an address loses its spaces, line end and last slash", () => {
  const config = readConfig({ ...REQUIRED, CELESTRAK_URL: " http://127.0.0.1:4000/\r" });
  expect(config.CELESTRAK_URL).toBe("http://127.0.0.1:4000");
});

test("element queries may be parted by commas or spaces", () => {
  const config = readConfig({
    ...REQUIRED,
    CELESTRAK_QUERIES: "GROUP=active, GROUP=iridium-33-debris",
  });
  expect(config.CELESTRAK_QUERIES).toEqual(["GROUP=active", "GROUP=iridium-33-debris"]);
});

test.each(["NAME=R/B", "name=R/B"])("%s asks for the rocket bodies", (CELESTRAK_QUERIES) => {
  expect(readConfig({ ...REQUIRED, CELESTRAK_QUERIES }).CELESTRAK_QUERIES).toEqual(["NAME=R/B"]);
});

test.each(["active", "GROUP=active&FORMAT=tle"])("the query %s is refused", (CELESTRAK_QUERIES) => {
  expect(() => readConfig({ ...REQUIRED, CELESTRAK_QUERIES })).toThrow("Write each query like");
});

test("the aircraft header's value may hold a colon", () => {
  const config = readConfig({ ...REQUIRED, AIRCRAFT_HEADER: "X-Key: abc:def" });
  expect(config.AIRCRAFT_HEADER).toEqual({ "X-Key": "abc:def" });
});

test.each(["  ", "  # Behind Caddy"])(
  "the line %j in .env does not hide the next setting",
  (line) => {
    const file = parseEnv(`PORT=3100\n${line}\nTRUSTED_PROXIES=1\n`);
    expect(readConfig({ ...REQUIRED, ...file }).TRUSTED_PROXIES).toBe(1);
  },
);
