import { sum } from "es-toolkit";
import { z } from "zod";

import { isLink, listReadings, type ParsedAngle } from "./parse-angle";

const LATITUDE = { name: "latitude", label: "LAT", limitDeg: 90, positive: "N", negative: "S" };
const LONGITUDE = { name: "longitude", label: "LON", limitDeg: 180, positive: "E", negative: "W" };
type Axis = typeof LATITUDE;

const EXAMPLES = "as in 52.37 or 52°22′";

function toDegrees({ parts }: ParsedAngle): number {
  return sum(parts.map((part, index) => part / 60 ** index));
}

function isMarkedAs({ hemisphere, label }: ParsedAngle, axis: Axis): boolean {
  if (!hemisphere) return label === axis.label;
  return hemisphere === axis.positive || hemisphere === axis.negative;
}

function findAngleError(angle: ParsedAngle, axis: Axis): string | null {
  const { name, limitDeg, positive, negative } = axis;
  const { hemisphere, isNegative, label, parts } = angle;
  if (label && label !== axis.label) return `This is not labelled as a ${name}.`;
  if (hemisphere && !isMarkedAs(angle, axis)) {
    return `A ${name} is ${positive} or ${negative}, not ${hemisphere}.`;
  }
  if (hemisphere && isNegative) return `Use a minus sign or ${hemisphere}, not both.`;
  if (parts.slice(1).some((part) => part >= 60)) return "Minutes and seconds must be under 60.";
  if (toDegrees(angle) > limitDeg) return `A ${name} is between −${limitDeg} and ${limitDeg}.`;
  return null;
}

function findError(text: string, axis: Axis): string | null {
  if (text.trim() === "") return `Enter a ${axis.name}.`;
  const [angles, ...otherReadings] = listReadings(text);
  if (!angles && isLink(text)) return "This link holds no coordinates. Copy them from the map.";
  if (!angles) return `This is not a number of degrees, ${EXAMPLES}.`;
  if (otherReadings.length > 0) {
    return `It is unclear where one number ends and the next begins. Write it ${EXAMPLES}.`;
  }
  if (angles.length > 1) return `This is two numbers. Enter only the ${axis.name} here.`;
  return findAngleError(angles[0]!, axis);
}

function createDegreesSchema(axis: Axis): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const error = findError(text, axis);
    if (error) {
      context.addIssue(error);
      return z.NEVER;
    }
    const angle = listReadings(text)[0]![0]!;
    const isNegative = angle.isNegative || angle.hemisphere === axis.negative;
    return isNegative ? -toDegrees(angle) : toDegrees(angle);
  });
}

export const TypedCoordinates = z.object({
  latDeg: createDegreesSchema(LATITUDE),
  lonDeg: createDegreesSchema(LONGITUDE),
});
export type CoordinateTexts = z.input<typeof TypedCoordinates>;

/** Null unless the text can only be a pair. Latitude comes first, unless letters say otherwise. */
export function splitPair(text: string): CoordinateTexts | null {
  const readings = listReadings(text);
  const [first, second] = readings[0] ?? [];
  if (readings.length > 1 || !first || !second) return null;
  return isMarkedAs(first, LONGITUDE) || isMarkedAs(second, LATITUDE)
    ? { latDeg: second.text, lonDeg: first.text }
    : { latDeg: first.text, lonDeg: second.text };
}

/** Splits a pair that was typed into one field over both, if the other is empty. */
export function spreadPair(texts: CoordinateTexts): CoordinateTexts {
  const filled = Object.values(texts).filter((text) => text.trim() !== "");
  return filled.length === 1 ? (splitPair(filled[0]!) ?? texts) : texts;
}
