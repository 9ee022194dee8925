import type { Speech } from "@/services/speech";

export interface StandInSpeech extends Speech {
  /** All that it has been given to say, oldest first. */
  said: string[];
}

export function createStandInSpeech(): StandInSpeech {
  const said: string[] = [];
  return { said, say: async (text) => void said.push(text), stop: async () => {} };
}
