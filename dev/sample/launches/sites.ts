import type { SiteCoordinates } from "@skyglint/api/events/launches";

/** By CelesTrak's codes. */
export const SITE_COORDINATES: Record<string, SiteCoordinates> = {
  AFETR: { latDeg: 28.56, lonDeg: -80.58 },
  AFWTR: { latDeg: 34.63, lonDeg: -120.61 },
  DLS: { latDeg: 51.09, lonDeg: 59.84 },
  FRGUI: { latDeg: 5.26, lonDeg: -52.79 },
  JSC: { latDeg: 40.96, lonDeg: 100.29 },
  PLMSC: { latDeg: 62.93, lonDeg: 40.57 },
  RLLB: { latDeg: -39.26, lonDeg: 177.86 },
  SRILR: { latDeg: 13.72, lonDeg: 80.23 },
  TAISC: { latDeg: 38.85, lonDeg: 111.61 },
  TANSC: { latDeg: 30.4, lonDeg: 130.97 },
  TYMSC: { latDeg: 46, lonDeg: 63.56 },
  VOSTO: { latDeg: 51.88, lonDeg: 128.33 },
  WSC: { latDeg: 19.61, lonDeg: 110.95 },
  XICLF: { latDeg: 28.25, lonDeg: 102.03 },
};
