import { expect, test } from "vitest";

import { axesOfPose, toAttitude } from "@skyglint/dev-app/stand-ins/motion";

import { angleBetweenDeg, dot, length, toDirection, toSkyPoint } from "../src/geometry/vectors";
import {
  magneticDeclinationDeg,
  measureMisalignment,
  smoothAxes,
  toCameraAxes,
} from "../src/pointing/pointing";
import { createViewport, project } from "../src/pointing/projection";
import {
  declinationCases,
  exactlyUpright,
  poses,
  toleranceDeg,
} from "./fixtures/pointing-vectors.json";

// Sensor readings for known poses, modelled from expo-sensors' source.

const PLATFORMS = ["ios", "android"];
const onBothPlatforms = (cases) =>
  PLATFORMS.flatMap((platform) => cases.map((each) => ({ ...each, platform })));
const facing = (azimuthDeg, elevationDeg, rollDeg = 0) =>
  axesOfPose({ azimuthDeg, elevationDeg, rollDeg });

function measureWorstAxisDeg(axes, expected) {
  return Math.max(
    ...["right", "up", "forward"].map((axis) => angleBetweenDeg(axes[axis], expected[axis])),
  );
}

test.each(onBothPlatforms(poses))("$platform's reading gives the camera's axes: $name", (pose) => {
  const axes = toCameraAxes(pose[pose.platform], pose.platform, 0);

  expect(measureWorstAxisDeg(axes, pose.expected)).toBeLessThan(toleranceDeg);
});

test.each(onBothPlatforms(poses))(
  "the stand-in sensor gives $platform's reading: $name",
  (known) => {
    const reading = toAttitude(known.pose, known.platform);

    for (const angle of ["alpha", "beta", "gamma"]) {
      expect(Math.cos(reading[angle] - known[known.platform][angle])).toBeCloseTo(1, 8);
    }
  },
);

test.each(onBothPlatforms(exactlyUpright.readings))(
  "each way that $platform reports an upright phone gives one pose",
  (reading) => {
    const axes = toCameraAxes(reading[reading.platform], reading.platform, 0);

    expect(measureWorstAxisDeg(axes, exactlyUpright.expected)).toBeLessThan(toleranceDeg);
  },
);

test.each(onBothPlatforms(declinationCases))(
  "a declination of $declinationDeg turns $pose to $trueAzimuthDeg on $platform",
  ({ pose, platform, declinationDeg, trueAzimuthDeg }) => {
    const reading = poses.find(({ name }) => name === pose)[platform];

    const { forward } = toCameraAxes(reading, platform, declinationDeg);

    expect(toSkyPoint(forward).azimuthDeg).toBeCloseTo(trueAzimuthDeg, 2);
  },
);

test.each([
  [0, 23],
  [350, 13],
])("at 23° east, a magnetic heading of %d° is a true one of %d°", (azimuthDeg, trueDeg) => {
  const reading = toAttitude({ azimuthDeg, elevationDeg: 30, rollDeg: 0 }, "android");

  expect(toSkyPoint(toCameraAxes(reading, "android", 23).forward).azimuthDeg).toBeCloseTo(
    trueDeg,
    6,
  );
});

test.each([
  ["Seattle", 47.61, -122.33, 14.8],
  ["New York", 40.71, -74.01, -12.5],
  ["Cape Town", -33.92, 18.42, -26.8],
])(
  "the declination in %s is the World Magnetic Model's for 2027",
  (_, latDeg, lonDeg, expectedDeg) => {
    const declinationDeg = magneticDeclinationDeg(
      { latDeg, lonDeg, heightM: 0 },
      Date.UTC(2027, 0, 1),
    );

    expect(Math.abs(declinationDeg - expectedDeg)).toBeLessThan(0.1);
  },
);

/** The smoothed axes as a camera facing east is raised from −10° to 89°, a quarter degree a reading. */
function tiltUp(platform, rollDeg) {
  const sweep = [];
  for (let elevationDeg = -10; elevationDeg <= 89; elevationDeg += 0.25) {
    const raw = toCameraAxes(
      toAttitude({ azimuthDeg: 90, elevationDeg, rollDeg }, platform),
      platform,
      0,
    );
    sweep.push(sweep.length === 0 ? raw : smoothAxes(sweep.at(-1), raw, 1 / 60));
  }
  return sweep;
}

const HOLDS = onBothPlatforms([{ rollDeg: 0 }, { rollDeg: 90 }, { rollDeg: -90 }]);

test.each(HOLDS)(
  "tilting up keeps the azimuth, rolled $rollDeg on $platform",
  ({ platform, rollDeg }) => {
    const azimuths = tiltUp(platform, rollDeg).map(({ forward }) =>
      toSkyPoint(forward).azimuthDeg.toFixed(3),
    );

    expect(new Set(azimuths)).toEqual(new Set(["90.000"]));
  },
);

test.each(HOLDS)(
  "no label jumps as the camera crosses the horizon, rolled $rollDeg on $platform",
  ({ platform, rollDeg }) => {
    const label = toDirection({ azimuthDeg: 100, elevationDeg: 5 });
    const points = tiltUp(platform, rollDeg)
      .slice(0, 120)
      .map((axes) => project(label, axes, createViewport(390, 844)));

    const steps = points
      .slice(1)
      .map(({ x, y }, index) => Math.hypot(x - points[index].x, y - points[index].y));

    expect(Math.max(...steps)).toBeLessThan(3);
  },
);

test("smoothing goes straight over the zenith", () => {
  const { forward, right } = smoothAxes(facing(90, 89), facing(270, 89, 180), 0.06 * Math.LN2);

  expect(toSkyPoint(forward).elevationDeg).toBeCloseTo(90, 6);
  expect(toSkyPoint(right).azimuthDeg).toBeCloseTo(180, 6);
});

test("smoothing leaves the axes perpendicular and of unit length", () => {
  const { right, up, forward } = smoothAxes(facing(10, 20, 5), facing(40, 35, -15), 0.03);

  for (const product of [dot(right, up), dot(up, forward), dot(forward, right)])
    expect(product).toBeCloseTo(0, 12);
  for (const axis of [right, up, forward]) expect(length(axis)).toBeCloseTo(1, 12);
});

test("smoothing lags by the same time whatever the sensor's rate", () => {
  const [from, to] = [facing(0, 20), facing(2, 20)];

  const inTwoSteps = smoothAxes(smoothAxes(from, to, 0.02), to, 0.02);

  expect(measureWorstAxisDeg(inTwoSteps, smoothAxes(from, to, 0.04))).toBeLessThan(0.001);
});

test("a half turn between two readings is taken at once", () => {
  expect(smoothAxes(facing(0, 0), facing(180, 0), 0.04)).toEqual(facing(180, 0));
});

test("a misalignment across north is the short way round", () => {
  const { turnDeg, tooHighDeg } = measureMisalignment(
    facing(356, 31).forward,
    facing(3, 30).forward,
  );

  expect(turnDeg).toBeCloseTo(7, 6);
  expect(tooHighDeg).toBeCloseTo(1, 6);
});
