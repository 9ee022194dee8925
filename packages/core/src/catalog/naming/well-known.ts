import type { DerivedFacts } from "@skyglint/db/queries/catalog/derived-facts";

/**
 * What the rules cannot know of the objects that people ask about most, by their catalog names.
 * The sources describe a station as its first module.
 */
export const WELL_KNOWN = new Map<string, Partial<DerivedFacts>>(
  Object.entries({
    "ISS (ZARYA)": {
      displayName: "International Space Station",
      shortName: "ISS",
      summary:
        "A crewed laboratory run by the United States, Russia, Europe, Japan and Canada, and lived in since 2000.",
      operator: "NASA, Roscosmos, ESA, JAXA and CSA",
      massKg: 420_000,
      spanM: 109,
    },
    "CSS (TIANHE)": {
      displayName: "Tiangong Space Station",
      shortName: "Tiangong",
      summary: "China’s crewed space station, run by the China Manned Space Agency.",
      massKg: 69_000,
      spanM: 55,
    },
    HST: {
      displayName: "Hubble Space Telescope",
      shortName: "Hubble",
      summary: "A telescope for visible, ultraviolet and infrared light, run by NASA with ESA.",
      purpose: "Astronomy",
      operator: "NASA and ESA",
      massKg: 11_110,
    },
    JWST: {
      displayName: "James Webb Space Telescope",
      shortName: "Webb",
      summary: "An infrared telescope run by NASA with the European and Canadian space agencies.",
    },
    CXO: { displayName: "Chandra X-ray Observatory", shortName: "Chandra" },
    "FGRST (GLAST)": { displayName: "Fermi Gamma-ray Space Telescope", shortName: "Fermi" },
    "SPUTNIK 1": { summary: "The first satellite, launched by the Soviet Union in 1957." },
    "VANGUARD 1": { summary: "The oldest satellite in orbit, launched for the US Navy in 1958." },
    "DFH 1": {
      displayName: "Dong Fang Hong 1",
      summary: "China’s first satellite, launched in 1970.",
    },
    "ATLAS CENTAUR 2": {
      summary: "The first Centaur rocket stage to reach orbit, on a test flight for NASA in 1963.",
    },
    "WESTFORD NEEDLES": {
      displayName: "West Ford needles",
      summary:
        "Debris from Project West Ford, which spread copper needles to reflect radio signals.",
    },
    "RADFXSAT (FOX-1B)": { displayName: "AO-91" },
    "ES'HAIL 2": {
      displayName: "Es'hail 2",
      summary: "A Qatari television satellite that carries the amateur radio relay QO-100.",
    },
  }),
);
