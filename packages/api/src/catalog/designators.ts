export interface Designator {
  /** Such as `1998-067`, or only `1998-` when just a year was typed. */
  prefix: string;
  /** The letters that name one object of the launch, if any were typed. */
  piece: string;
}

const YEAR = /^(?:19|20)\d\d$/;
const JOINED = /^((?:19|20)?\d\d)(\d{3}) ?([A-Z]{0,3})$/;
const SEPARATED = /^((?:19|20)?\d\d) (\d{1,3}) ?([A-Z]{0,3})$/;

/** The launch's part of a designator: `1998-067` of `1998-067A`. */
export function toDesignatorPrefix({ intlDesignator }: { intlDesignator: string }): string {
  return intlDesignator.slice(0, "1998-067".length);
}

function toFullYear(year: string): string {
  if (year.length === 4) return year;
  return Number(year) >= 57 ? `19${year}` : `20${year}`;
}

/** Reads an international designator as people write it: `1998-067a`, `98067A`, `1998 67`. */
export function parseDesignator(typed: string): Designator | null {
  const text = typed
    .toUpperCase()
    .replace(/[\s\u2010-\u2015\u2212-]+/g, " ")
    .trim();
  if (YEAR.test(text)) return { prefix: `${text}-`, piece: "" };
  const [, year, number, piece = ""] = JOINED.exec(text) ?? SEPARATED.exec(text) ?? [];
  if (!year || !number) return null;
  return { prefix: `${toFullYear(year)}-${number.padStart(3, "0")}`, piece };
}
