export const BEACON = {
  id: "beacon",
  noradId: 27607,
  description: "Beacon",
  downlinkHz: 435_605_000,
  downlinkHighHz: null,
  uplinkHz: null,
  uplinkHighHz: null,
  mode: "CW",
  uplinkMode: null,
  invert: false,
  baud: null,
  status: "active",
  unconfirmed: false,
};

export const REPEATER = {
  ...BEACON,
  id: "repeater",
  description: "Voice repeater",
  downlinkHz: 436_795_000,
  uplinkHz: 145_850_000,
  mode: "FM",
};

export const TRANSPONDER = {
  ...BEACON,
  id: "transponder",
  description: "Transponder",
  downlinkHz: 435_610_000,
  downlinkHighHz: 435_670_000,
  uplinkHz: 145_935_000,
  uplinkHighHz: 145_995_000,
  mode: "USB",
};

export const PICTURES = {
  ...BEACON,
  id: "pictures",
  description: "Pictures",
  downlinkHz: 137_900_000,
  mode: "LRPT",
};
