import { expect, test } from "vitest";

import { nameLaunchSite } from "../src/catalog/launch-sites";
import { nameOwner } from "../src/catalog/owners";

test("owner and site codes are spelled out", () => {
  expect([nameOwner("PRC"), nameLaunchSite("TYMSC")]).toEqual(["China", "Baikonur, Kazakhstan"]);
});

test("an unknown code is shown as it is", () => {
  expect([nameOwner("NEWCO"), nameLaunchSite("NEWPD")]).toEqual(["NEWCO", "NEWPD"]);
});
