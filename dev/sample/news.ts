import { kebabCase } from "es-toolkit";

import { HOUR_MS } from "@skyglint/astro/time";

import type { MissionName } from "./launches/missions";

export interface Publication {
  url: string;
  publishedAt: Date;
}

interface SampleBrief {
  title: string;
  source: string;
  hoursAgo: number;
  summary: string;
  mission?: MissionName;
}

/** Made-up summaries from made-up publishers, as Spaceflight News has them. */
export const BRIEFS: SampleBrief[] = [
  {
    title: "Clear Skies Forecast for the Next Starlink Launch",
    source: "Pad Report",
    hoursAgo: 1,
    summary:
      "Forecasters give a 90% chance of good weather at Cape Canaveral. The 29 satellites should be visible as a close train for the first few evenings, before they spread out and climb.",
    mission: "Starlink Group 21-4",
  },
  {
    title: "High Winds Put Tidewatch 3 on Hold",
    source: "Southern Orbit",
    hoursAgo: 5,
    summary:
      "The rocket and its radar satellite are healthy, but winds high above the Mahia Peninsula are over the limit. The team will send up another weather balloon before deciding whether to fuel.",
    mission: "Tidewatch 3",
  },
  {
    title: "Tiangong Crew Fits New Debris Shields on a Seven-Hour Spacewalk",
    source: "The Downlink",
    hoursAgo: 14,
    summary:
      "Two astronauts covered exposed cables and coolant pipes with layered panels, which are built to break up fragments too small for any radar to track.",
  },
  {
    title: "SO-50 Is Still the Best First Contact in Amateur Radio",
    source: "Ground Station Weekly",
    hoursAgo: 31,
    summary:
      "More than twenty years after launch, the little FM repeater can still be worked with a handheld radio. We go through the access tone, Doppler tuning and the manners of a crowded pass.",
  },
  {
    title: "Six Student Satellites Book Their Ride to Orbit",
    source: "Ground Station Weekly",
    hoursAgo: 58,
    summary:
      "Each is the size of a loaf of bread and carries an open beacon. Their teams are asking listeners around the world to help tell them apart in the first days after release.",
    mission: "Transporter 22",
  },
  {
    title: "A Frozen Valve Ended Skua's First Flight, Its Maker Says",
    source: "Pad Report",
    hoursAgo: 96,
    summary:
      "The first stage flew as planned, but the second never lit and fell into the Norwegian Sea. A second rocket is nearly built and will fly with a heater on the valve.",
    mission: "Skua Pathfinder",
  },
];

export interface SampleFeature {
  title: string;
  hoursAgo: number;
  summary: string;
  html: string;
}

/** Made-up articles with a full text, as NASA's feeds have them. */
export const STATION_FEATURES: SampleFeature[] = [
  {
    title: "Station Raises Its Orbit Ahead of a Busy Week",
    hoursAgo: 2,
    summary: "A burn of eleven minutes has lined the station up for two arrivals.",
    html: `
      <p>The International Space Station is flying <strong>2.1 kilometres higher</strong> today,
      after a docked cargo ship fired its thrusters for eleven minutes. The new orbit lines the
      station up for the Progress MS-41 freighter and, a few days later, for Crew-16.</p>
      <h2>Why the station needs a push</h2>
      <p>Even 420 kilometres up there is a trace of air. It drags on the solar arrays and costs the
      station about 100 metres of height a day, and more when the Sun is active.</p>
      <h2>What it means for sky watchers</h2>
      <ul>
        <li>Each lap now takes about two and a half seconds longer.</li>
        <li>A pass that was predicted last week may come <em>a few minutes late</em>.</li>
        <li>Predictions settle within a day, once new orbital elements are published.</li>
      </ul>
      <p>The <a href="https://example.org/station/schedule">flight schedule</a> lists the next burn.</p>`,
  },
  {
    title: "Crew-16 Astronauts Begin Their Final Rehearsals",
    hoursAgo: 20,
    summary:
      "The four crew members have arrived in Florida and practised launch day from start to end.",
    html: `
      <p>The four astronauts of Crew-16 put on their suits before dawn, rode to the pad and strapped
      in, stopping the count just before fuelling would begin.</p>
      <blockquote><p>The rehearsal is there to make launch day feel like the second time.</p></blockquote>
      <h2>From the pad to the hatch</h2>
      <ol>
        <li><strong>Liftoff.</strong> The first stage burns for two and a half minutes.</li>
        <li><strong>Orbit.</strong> The capsule separates twelve minutes into the flight.</li>
        <li><strong>Docking.</strong> It reaches the International Space Station a day later.</li>
      </ol>
      <p>On the night after launch, look for a faint point that trails the station along its track.</p>`,
  },
  {
    title: "Ten Minutes, Eighteen Questions: A School Calls Orbit",
    hoursAgo: 75,
    summary: "Pupils built their own antenna to talk with an astronaut by amateur radio.",
    html: `
      <p>At first there was only hiss. Then the ISS cleared the roof of the gym, and a voice came out
      of it. The pupils had spent a term building their antenna from tape measures and water pipe.</p>
      <h2>Listen to the next contact</h2>
      <p>Tune a handheld receiver to <code>145.800 MHz</code> and open the squelch. The signal starts
      about 3 kHz high as the station approaches, and ends as far low: the Doppler effect, live.</p>
      <p>You will hear only the astronaut's answers, so
      <a href="https://example.org/station/school-contacts">read the questions</a> first.</p>`,
  },
];

export const RELEASE_FEATURES: SampleFeature[] = [
  {
    title: "Hubble Watches a Comet Come Apart",
    hoursAgo: 9,
    summary: "Three days of images show at least a dozen pieces drifting away at walking pace.",
    html: `
      <p>The Hubble Space Telescope has caught a comet in the act of breaking up. Images taken over
      three days show at least a dozen pieces, each the size of a house, drifting apart at about the
      speed of a stroll.</p>
      <h2>Spun to pieces</h2>
      <p>Sunlight turns a comet's ice into jets of gas, and the jets act like small thrusters. The
      team thinks that they spun this one up until its own weak gravity could no longer hold it.</p>
      <h3>What comes next</h3>
      <p>The telescope will look again in a month to count the pieces that are left.</p>
      <hr>
      <p><em>Hubble itself can be seen with the naked eye from within about 40 degrees of the equator.</em></p>`,
  },
  {
    title: "NOAA 20 Follows a Dust Storm Across the Atlantic",
    hoursAgo: 46,
    summary: "A plume from the Sahara reached the Caribbean in six days.",
    html: `
      <p>A plume of Saharan dust 3,000 kilometres long reached the Caribbean this week. NOAA 20
      pictured it every afternoon, and Landsat 9 took a close look at the dry lake bed that it came from.</p>
      <h2>The same time, every day</h2>
      <p>Both satellites fly in <strong>sun-synchronous orbits</strong>, which cross each place at the
      same local time. The light is then alike in every picture, so whatever has changed is real.</p>
      <p>Expect hazy days and unusually red sunsets along the plume's path.</p>`,
  },
  {
    title: "A Restless Sun Is Bringing Old Satellites Down Sooner",
    hoursAgo: 120,
    summary: "Solar storms swell the upper atmosphere, and re-entry forecasts move with it.",
    html: `
      <p>Last week's solar storm did more than light up the aurora. It heated the upper atmosphere,
      which swelled, and for two days objects in low orbit met nearly twice the usual drag.</p>
      <h2>Why a re-entry is hard to time</h2>
      <ul>
        <li><strong>The air changes.</strong> Its density follows the Sun from hour to hour.</li>
        <li><strong>Objects tumble.</strong> A rocket stage falls sooner side-on than end-on.</li>
        <li><strong>Orbits are fast.</strong> An error of 45 minutes is the other side of the world.</li>
      </ul>
      <p>That is why a forecast comes with a window. Most objects burn up completely, and most of what
      survives falls into the sea.</p>`,
  },
];

/** Gives a made-up article its address and its date. */
export function publish(article: { title: string; hoursAgo: number }, now: Date): Publication {
  return {
    url: `https://example.org/news/${kebabCase(article.title)}/`,
    publishedAt: new Date(now.getTime() - article.hoursAgo * HOUR_MS),
  };
}
