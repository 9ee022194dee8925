import { screen } from "@testing-library/react-native";

import { version } from "@skyglint/native/package.json";

import { openApp } from "../support/app/open-app";
import { pressButtons } from "../support/app/press";
import { serverForFile } from "../support/app/server";

const server = serverForFile();
const openAbout = () => openApp(server, { route: "/about", offline: true });

test("About shows the app's version", async () => {
  await openAbout();

  expect(await screen.findByText(`Version ${version}`)).toBeOnTheScreen();
});

test.each([
  ["CelesTrak", /USSPACECOM/],
  ["SatNOGS DB", /CC BY-SA 4\.0/],
  ["GCAT", /Jonathan McDowell.*CC BY/],
  ["Wikipedia", /CC BY-SA 4\.0/],
  ["adsb.lol", /ODbL 1\.0/],
])("%s has the credit that its terms demand", async (name, credit) => {
  await openAbout();

  expect(await screen.findByRole("link", { name })).toHaveTextContent(credit);
});

test("a credit leads to its source", async () => {
  const { user, phone } = await openAbout();

  await user.press(await screen.findByRole("link", { name: "SatNOGS DB" }));

  expect(phone.system.openUrl).toHaveBeenCalledWith("https://db.satnogs.org");
});

test("the star chart's licence can be read in full", async () => {
  await pressButtons(await openAbout(), "Licence texts", /^d3-celestial/);

  expect(await screen.findByText(/Olaf Frohn.*POSSIBILITY OF SUCH DAMAGE/s)).toBeOnTheScreen();
});

test("the privacy statement says when a location leaves the phone", async () => {
  await pressButtons(await openAbout(), "Privacy");

  expect(
    await screen.findByText(/rounded to about a kilometre.*check in.*aircraft/),
  ).toBeOnTheScreen();
});

test("the privacy statement leads to a deletion page that the server really has", async () => {
  const app = await openAbout();

  await pressButtons(app, "Privacy", "Open the deletion page");

  const page = await nodeFetch(app.phone.system.openUrl.mock.lastCall[0]);
  expect(await page.text()).toMatch(/<form/);
});
