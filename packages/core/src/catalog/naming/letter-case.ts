import { capitalize, keyBy } from "es-toolkit";

/** Words that neither GCAT nor the rule for length gets right. */
const SPELLINGS = keyBy(
  `Able Anik Aqua Arab AsiaSat Aura Baby BeiDou Bird BlueWalker BRITE CBERS Crew Demo EchoStar
  EnMAP Eutelsat FalconSat FUNcube GeeSat GHGSat GLONASS GOSAT GreenCube Hawk ICEYE IDSCS INSAT
  Intelsat IoT IRIDE IRNSS ISIS JCSAT Kick LAGEOS LauncherOne Link Luch Luna Mars Mass MetOp Mir
  mPOWER Neo Nova NuSat One OneWeb OSCAR ROBUSTA Sat Sea SkyMed SkySat SpaceMobile SPHEREx Star
  StriX SuperView Test The Thor West`.split(/\s+/),
  (word) => word.toUpperCase(),
);

/** Shorter words are mostly acronyms: NOAA, GOES, DMSP. */
const MIN_WORD_LETTERS = 5;

function guessCase(word: string): string {
  const isWord = word.length >= MIN_WORD_LETTERS && /[AEIOUY]/.test(word) && /[^IVX]/.test(word);
  return isWord ? capitalize(word) : word;
}

/** The catalog writes in capitals. A word that is among `examples` takes its case from there. */
export function restoreCase(name: string, examples: string[] = []): string {
  const exampleWords: string[] = examples.join(" ").match(/[a-z]*[A-Z][A-Za-z]*/g) ?? [];
  return name.replace(
    /[A-Z]{3,}/g,
    (word) =>
      SPELLINGS[word] ??
      exampleWords.find((example) => example.toUpperCase() === word) ??
      guessCase(word),
  );
}
