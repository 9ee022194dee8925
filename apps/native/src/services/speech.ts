import { speak, stop } from "expo-speech";

export interface Speech {
  /** Cuts off whatever is being said. It rejects on a phone that has no speech engine. */
  say(text: string): Promise<void>;
  stop(): Promise<void>;
}

export const deviceSpeech: Speech = {
  async say(text) {
    // Both platforms would queue it.
    await stop();
    await new Promise<void>((resolve, reject) => {
      speak(text, {
        // Android takes the whole of "en-GB" for a language, finds none, and uses the phone's own.
        language: "en",
        // iOS then lowers other sound while it speaks.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
  stop,
};
