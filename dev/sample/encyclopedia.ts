export interface EncyclopediaEntry {
  noradId: number;
  title: string;
  summary: string;
  /** A file in ./pictures. Each is a render of one of the server's own 3D models. */
  picture?: string;
}

/** Written for the sample: only the titles are Wikipedia's. */
export const ENCYCLOPEDIA: EncyclopediaEntry[] = [
  {
    noradId: 25544,
    title: "International Space Station",
    picture: "iss.jpg",
    summary:
      "The International Space Station is a laboratory as long as a football pitch, run by five space agencies. People have lived aboard without a break since November 2000. It circles the Earth about every 93 minutes, and on a good pass outshines every star.",
  },
  {
    noradId: 48274,
    title: "Tiangong space station",
    picture: "tiangong.jpg",
    summary:
      "Tiangong is China's space station. Its core module, Tianhe, went up in 2021, and two laboratories joined it the next year to make a T. Crews of three usually stay for six months.",
  },
  {
    noradId: 20580,
    title: "Hubble Space Telescope",
    picture: "hubble.jpg",
    summary:
      "Hubble has watched the universe from above the blur of the air since 1990, through a mirror 2.4 metres wide. Shuttle crews visited five times to mend it and to fit new instruments.",
  },
  {
    noradId: 43017,
    title: "Fox-1B",
    picture: "cubesat.jpg",
    summary:
      "Fox-1B, known on the air as AO-91, is a 10 cm cube built by radio amateurs. It carries an FM repeater that a handheld radio can reach, and an experiment on how radiation harms electronics.",
  },
  {
    noradId: 39444,
    title: "FUNcube-1",
    picture: "cubesat.jpg",
    summary:
      "FUNcube-1 is a British and Dutch CubeSat whose telemetry is meant for classrooms. Radio amateurs, who call it AO-73, use its small linear transponder.",
  },
  {
    noradId: 27607,
    title: "Saudi-OSCAR 50",
    summary:
      "Launched in 2002, this small Saudi satellite has given many radio amateurs their first contact through space. Its FM repeater listens on 2 metres and answers on 70 centimetres.",
  },
  {
    noradId: 43700,
    title: "Es'hail 2",
    summary:
      "Es'hail 2 is a Qatari television satellite. It also carries QO-100, the first amateur transponders in geostationary orbit, which join stations from Brazil to Thailand at any hour.",
  },
  {
    noradId: 7530,
    title: "AMSAT-OSCAR 7",
    summary:
      "This amateur satellite of 1974 fell silent when its batteries failed, and was heard again 21 years later. It now works only while the Sun is on its panels.",
  },
  {
    noradId: 5,
    title: "Vanguard 1",
    summary:
      "Vanguard 1, a sphere the size of a grapefruit, was launched in 1958 and is the oldest satellite still in orbit. It was the first to run on sunlight.",
  },
  {
    noradId: 25994,
    title: "Terra (satellite)",
    summary:
      "NASA launched Terra in 1999 to measure the Earth's land, clouds and air with five instruments, crossing the equator each morning.",
  },
  {
    noradId: 27386,
    title: "Envisat",
    summary:
      "Envisat observed the Earth for Europe for ten years, until contact was lost in 2012. At eight tonnes, it is among the largest derelicts in low orbit.",
  },
];
