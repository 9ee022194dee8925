import { requireNativeModule } from "expo";

import { deviceLocalization } from "@/services/localization";

const native = requireNativeModule("ExpoLocalization");

function setPhone(timeZone, uses24hourClock) {
  native.getCalendars.mockReturnValue([
    { calendar: "gregory", firstWeekday: 2, timeZone, uses24hourClock },
  ]);
}

test("the zone and the 24-hour switch are read afresh each time", () => {
  setPhone("Europe/London", false);
  const before = deviceLocalization.readTimeSettings();

  setPhone("Asia/Tokyo", true);

  expect([before, deviceLocalization.readTimeSettings()]).toEqual([
    { timeZone: "Europe/London", uses24HourClock: false },
    { timeZone: "Asia/Tokyo", uses24HourClock: true },
  ]);
});
