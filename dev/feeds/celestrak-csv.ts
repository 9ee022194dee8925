import { stringify } from "csv-stringify/sync";

import type { ObjectType } from "@skyglint/api/catalog/objects";

import type { SampleObject } from "../sample/objects/types";

type Cell = string | number | null | undefined;

const SATCAT_HEADER =
  "OBJECT_NAME,OBJECT_ID,NORAD_CAT_ID,OBJECT_TYPE,OPS_STATUS_CODE,OWNER,LAUNCH_DATE,LAUNCH_SITE,DECAY_DATE,PERIOD,INCLINATION,APOGEE,PERIGEE,RCS,DATA_STATUS_CODE,ORBIT_CENTER,ORBIT_TYPE";
const ELEMENTS_HEADER =
  "OBJECT_NAME,OBJECT_ID,EPOCH,MEAN_MOTION,ECCENTRICITY,INCLINATION,RA_OF_ASC_NODE,ARG_OF_PERICENTER,MEAN_ANOMALY,EPHEMERIS_TYPE,CLASSIFICATION_TYPE,NORAD_CAT_ID,ELEMENT_SET_NO,REV_AT_EPOCH,BSTAR,MEAN_MOTION_DOT,MEAN_MOTION_DDOT";
const APPROACHES_HEADER =
  "NORAD_CAT_ID_1,OBJECT_NAME_1,DSE_1,NORAD_CAT_ID_2,OBJECT_NAME_2,DSE_2,TCA,TCA_RANGE,TCA_RELATIVE_SPEED,MAX_PROB,DILUTION";

const TYPE_CODES: Record<ObjectType, string> = {
  payload: "PAY",
  rocket_body: "R/B",
  debris: "DEB",
  unknown: "UNK",
};

export interface SampleApproach {
  primaryId: number;
  secondaryId: number;
  /** In ISO 8601. */
  tca: string;
  missKm: number;
  relativeSpeedKmS?: number;
  probability?: number;
}

/** The columns that a row leaves out, which are those that we never read, stay empty. */
function formatCsv(header: string, rows: Record<string, Cell>[]): string {
  return stringify(rows, { columns: header.split(","), header: true, record_delimiter: "windows" });
}

/** The body of `/celestrak/pub/satcat.csv`. */
export function formatSatcat(objects: SampleObject[]): string {
  const rows = objects.map((object) => ({
    OBJECT_NAME: object.name,
    OBJECT_ID: object.intlDesignator,
    NORAD_CAT_ID: object.noradId,
    OBJECT_TYPE: TYPE_CODES[object.type],
    OPS_STATUS_CODE: object.active ? "+" : "",
    OWNER: object.owner,
    LAUNCH_DATE: object.launchDate,
    LAUNCH_SITE: object.launchSite,
    RCS: object.rcsM2,
    ORBIT_CENTER: object.hostId ?? object.orbitCentre ?? "EA",
    ORBIT_TYPE: object.hostId ? "DOC" : "ORB",
    ...(object.decayDate && {
      DECAY_DATE: object.decayDate,
      OPS_STATUS_CODE: "D",
      ORBIT_TYPE: "IMP",
    }),
  }));
  return formatCsv(SATCAT_HEADER, rows);
}

function dropLeadingZero(value: number): string {
  return String(value)
    .replace(/^(-?)0\./, "$1.")
    .toUpperCase();
}

function toElementRows(objects: SampleObject[]): Record<string, Cell>[] {
  return objects.flatMap(({ elements, ...object }) => {
    if (!elements) return [];
    return {
      OBJECT_NAME: object.name,
      OBJECT_ID: object.intlDesignator,
      EPOCH: new Date(elements.epochMs).toISOString().replace("Z", "000"),
      MEAN_MOTION: dropLeadingZero(elements.meanMotion),
      ECCENTRICITY: dropLeadingZero(elements.eccentricity),
      INCLINATION: elements.inclination,
      RA_OF_ASC_NODE: elements.raan,
      ARG_OF_PERICENTER: elements.argPerigee,
      MEAN_ANOMALY: elements.meanAnomaly,
      NORAD_CAT_ID: object.noradId,
      BSTAR: dropLeadingZero(elements.bstar),
      MEAN_MOTION_DOT: dropLeadingZero(elements.meanMotionDot),
      MEAN_MOTION_DDOT: 0,
    };
  });
}

/** The body of `/celestrak/NORAD/elements/gp.php`. Objects without elements are left out. */
export function formatElements(objects: SampleObject[]): string {
  return formatCsv(ELEMENTS_HEADER, toElementRows(objects));
}

/** The body of `/celestrak/NORAD/elements/supplemental/sup-gp.php`. */
export function formatSupplemental(objects: SampleObject[]): string {
  const rows = toElementRows(
    objects.map((object) => ({ ...object, noradId: object.temporaryId ?? object.noradId })),
  );
  return formatCsv(
    `${ELEMENTS_HEADER},RMS,DATA_SOURCE`,
    rows.map((row) => ({ ...row, RMS: 0.2, DATA_SOURCE: "SpaceX-E" })),
  );
}

/** The body of `/celestrak/SOCRATES/sort-minRange.csv`. */
export function formatApproaches(approaches: SampleApproach[]): string {
  const rows = approaches.map(({ relativeSpeedKmS = 12, probability = 1e-4, ...approach }) => ({
    NORAD_CAT_ID_1: approach.primaryId,
    NORAD_CAT_ID_2: approach.secondaryId,
    TCA: new Date(approach.tca).toISOString().replace("T", " ").replace("Z", ""),
    TCA_RANGE: approach.missKm.toFixed(3),
    TCA_RELATIVE_SPEED: relativeSpeedKmS.toFixed(3),
    MAX_PROB: probability.toExponential(3).toUpperCase(),
  }));
  return formatCsv(APPROACHES_HEADER, rows);
}
