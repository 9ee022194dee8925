import type { MissionName } from "../launches/missions";

export interface SampleBrief {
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
