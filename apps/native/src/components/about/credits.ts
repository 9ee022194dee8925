export interface Credit {
  name: string;
  /** What it gives us, and who made it. */
  contribution: string;
  terms: string;
  url: string;
}

export const DATA_CREDITS: Credit[] = [
  {
    name: "CelesTrak",
    contribution:
      "Orbits, the catalog and close approaches, from the data of USSPACECOM and the 18th Space Defense Squadron",
    terms: "Free to use with credit",
    url: "https://celestrak.org",
  },
  {
    name: "SatNOGS DB",
    contribution:
      "Transmitters and other names, by the Libre Space Foundation and its contributors",
    terms: "CC BY-SA 4.0",
    url: "https://db.satnogs.org",
  },
  {
    name: "GCAT",
    contribution: "Past launches and what each object is, by Jonathan McDowell",
    terms: "CC BY",
    url: "https://planet4589.org/space/gcat",
  },
  {
    name: "IAU CPS SCORE",
    contribution:
      "Satellites’ measured brightness, from the IAU’s Centre for the Protection of the Dark and Quiet Sky and its observers",
    terms: "CC BY 4.0",
    url: "https://score.cps.iau.org",
  },
  {
    name: "Launch Library 2",
    contribution: "Upcoming launches, by The Space Devs",
    terms: "Free to use",
    url: "https://thespacedevs.com/llapi",
  },
  {
    name: "Spaceflight News API",
    contribution: "News summaries, gathered by The Space Devs",
    terms: "Each belongs to the publisher named with it",
    url: "https://spaceflightnewsapi.net",
  },
  {
    name: "NASA",
    contribution: "News articles",
    terms: "Public domain unless marked",
    url: "https://www.nasa.gov",
  },
  {
    name: "Wikipedia",
    contribution: "Descriptions, by each article’s authors",
    terms: "CC BY-SA 4.0",
    url: "https://en.wikipedia.org",
  },
  {
    name: "Wikidata",
    contribution: "Which article and picture belong to each object",
    terms: "CC0",
    url: "https://www.wikidata.org",
  },
  {
    name: "Wikimedia Commons",
    contribution: "Pictures of satellites",
    terms: "The author and licence are shown with each",
    url: "https://commons.wikimedia.org",
  },
  { name: "adsb.lol", contribution: "Live aircraft", terms: "ODbL 1.0", url: "https://adsb.lol" },
];

export const BUNDLED_CREDITS: Credit[] = [
  {
    name: "Blue Marble and Black Marble",
    contribution: "The Earth by day and night, by NASA Earth Observatory",
    terms: "Public domain, through three-globe (MIT)",
    url: "https://earthobservatory.nasa.gov",
  },
  {
    name: "Natural Earth",
    contribution: "Coastlines",
    terms: "Public domain, through world-atlas (ISC)",
    url: "https://www.naturalearthdata.com",
  },
  {
    name: "d3-celestial",
    contribution: "Constellations by Olaf Frohn, with stars from XHIP (Anderson and Francis, 2012)",
    terms: "BSD 3-Clause",
    url: "https://github.com/ofrohn/d3-celestial",
  },
  {
    name: "GeoNames",
    contribution: "A selection of its cities, with their other names, heights and time zones",
    terms: "CC BY 4.0",
    url: "https://www.geonames.org",
  },
  {
    name: "tz-lookup",
    contribution: "The time zones of other places, from boundaries © OpenStreetMap contributors",
    terms: "CC0, with data under the ODbL",
    url: "https://github.com/photostructure/tz-lookup",
  },
  {
    name: "satellite.js",
    contribution: "The positions of satellites",
    terms: "MIT",
    url: "https://github.com/shashwatak/satellite-js",
  },
  {
    name: "Astronomy Engine",
    contribution: "The Moon and planets, by Don Cross",
    terms: "MIT",
    url: "https://github.com/cosinekitty/astronomy",
  },
  {
    name: "World Magnetic Model 2025",
    contribution: "True north from the compass",
    terms: "Public domain, through magvar (MIT)",
    url: "https://www.ncei.noaa.gov/products/world-magnetic-model",
  },
  {
    name: "DM Sans and DM Serif Display",
    contribution: "Typefaces",
    terms: "SIL Open Font License 1.1",
    url: "https://github.com/googlefonts/dm-fonts",
  },
  {
    name: "Geist Mono",
    contribution: "The typeface for figures",
    terms: "SIL Open Font License 1.1",
    url: "https://github.com/vercel/geist-font",
  },
  {
    name: "Tabler Icons",
    contribution: "Icons, by Paweł Kuna",
    terms: "MIT",
    url: "https://tabler.io/icons",
  },
];
