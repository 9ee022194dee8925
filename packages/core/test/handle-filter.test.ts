import { expect, test } from "vitest";

import { isHandleAllowed } from "../src/accounts/handle-filter";

test.each([
  "FuckYou",
  "fUcK",
  "f_u_c_k",
  "fuuuck",
  "sh1t",
  "big_ass",
  "BigAss",
  "a55hole",
  "cock_sucker",
  "h1tler",
  "space_nazi",
])("the abusive handle %s is refused", (handle) => expect(isHandleAllowed(handle)).toBe(false));

test.each(["Skyglint", "skyglint_team", "admin", "The_Admin", "Moderator1"])(
  "%s is refused, since it would pass for ours",
  (handle) => expect(isHandleAllowed(handle)).toBe(false),
);

test.each([
  "Cassiopeia",
  "Uranus",
  "Sextans",
  "analemma",
  "circumpolar",
  "Titan",
  "MarsExpress",
  "PassHunter",
  "Cockpit",
  "Scunthorpe",
  "Essex_Sky",
  "Dickinson",
  "Hancock",
  "Fukuda",
  "Yamashita",
  "Harshit",
  "Nazir",
  "Nigel",
  "badminton",
  "torpedo",
  "Ana_Lopez",
  "VK5EX",
  "K4SS",
  "spotter_45517173",
])("the innocent handle %s is allowed", (handle) => expect(isHandleAllowed(handle)).toBe(true));
