interface Milestone {
  name: string;
  points: number;
}

/** A point stands for a kilometre of altitude. */
const MILESTONES: Milestone[] = [
  { name: "the edge of space", points: 100 },
  { name: "the Space Station", points: 420 },
  { name: "the top of low orbit", points: 2000 },
  { name: "the LAGEOS satellites", points: 5900 },
  { name: "the GPS satellites", points: 20_200 },
  { name: "the geostationary ring", points: 35_786 },
  { name: "the Moon", points: 384_400 },
  { name: "the Webb telescope", points: 1_500_000 },
];

export interface Climb {
  next: Milestone;
  /** How much of the way from the last milestone is done, from 0 to 1. */
  fraction: number;
}

/** Null past the last milestone. */
export function measureClimb(points: number): Climb | null {
  const next = MILESTONES.find((milestone) => milestone.points > points);
  if (!next) return null;
  const from = MILESTONES[MILESTONES.indexOf(next) - 1]?.points ?? 0;
  return { next, fraction: (points - from) / (next.points - from) };
}
