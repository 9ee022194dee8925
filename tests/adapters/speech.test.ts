import { requireNativeModule } from "expo";

import { deviceSpeech } from "@/services/speech";

const engine = requireNativeModule("ExpoSpeech");

/** Has the engine answer each utterance with this event. Gives the calls that reach it. */
function answerWith(event) {
  const calls = [];
  engine.stop = async () => calls.push("stop");
  engine.speak = async (id, text, { language }) => {
    calls.push(`${language}: ${text}`);
    engine.emit(`Exponent.${event}`, { id });
  };
  return calls;
}

test("a cue cuts off the one before, and is said in English", async () => {
  const calls = answerWith("speakingDone");

  await deviceSpeech.say("It has set.");

  expect(calls).toEqual(["stop", "en: It has set."]);
});

test("a cue that is cut off is no failure", async () => {
  answerWith("speakingStopped");

  await expect(deviceSpeech.say("It has set.")).resolves.toBeUndefined();
});

test("a phone with no speech engine rejects", async () => {
  answerWith("speakingError");

  await expect(deviceSpeech.say("It has set.")).rejects.toBeInstanceOf(Error);
});
