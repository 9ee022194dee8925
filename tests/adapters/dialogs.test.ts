import { NativeModules, Platform } from "react-native";

import { deviceDialogs } from "@/services/dialogs";

const QUESTION = { title: "Sign out?", message: "You can sign in again.", action: "Sign out" };

/** What the user can do with the dialog that is open, by the label of each button. */
let choices;

NativeModules.AlertManager.alertWithArgs = ({ buttons, cancelButtonKey }, answer) => {
  const labels = Object.entries(Object.assign({}, ...buttons));
  choices = Object.fromEntries(labels.map(([key, label]) => [label, () => answer(key)]));
  choices.escape = () => answer(cancelButtonKey);
};
NativeModules.DialogManagerAndroid = {
  getConstants: () => ({
    buttonClicked: "buttonClicked",
    dismissed: "dismissed",
    buttonPositive: -1,
    buttonNegative: -2,
    buttonNeutral: -3,
  }),
  showAlert({ buttonPositive, buttonNegative, cancelable }, _, answer) {
    choices = {
      [buttonPositive]: () => answer("buttonClicked", -1),
      [buttonNegative]: () => answer("buttonClicked", -2),
      back: cancelable && (() => answer("dismissed")),
    };
  },
};

test.each([
  ["Sign out", true],
  ["Cancel", false],
  [Platform.select({ ios: "escape", android: "back" }), false],
])("choosing %s answers %s", async (choice, expected) => {
  const answer = deviceDialogs.confirm(QUESTION);

  choices[choice]();

  expect(await answer).toBe(expected);
});
