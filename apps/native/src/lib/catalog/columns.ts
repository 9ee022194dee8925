import { ORBIT_FIELDS } from "@skyglint/api/catalog/objects";

export const ELEMENT_FIELDS = ["epochMs", ...ORBIT_FIELDS] as const;
type ElementField = (typeof ELEMENT_FIELDS)[number];

/** The catalog's numbers, by row. All are views of one buffer, which is cached as it is. */
export interface Columns {
  buffer: ArrayBuffer;
  size: number;
  /** NaN for an object with no published orbit. */
  elements: Record<ElementField, Float64Array>;
  addedAtMs: Float64Array;
  /** NaN when unknown. */
  rcsM2: Float64Array;
  standardMagnitude: Float32Array;
  /** An index into `OBJECT_TYPES`. It is a float so that the shaders can take it as it is. */
  type: Float32Array;
  /** Ascending. */
  noradId: Uint32Array;
  /** The station that it is docked to, or 0. */
  hostId: Uint32Array;
  /** These three are offsets into the catalog's `text`. */
  namesStart: Uint32Array;
  launchStart: Uint32Array;
  summaryStart: Uint32Array;
  /** The letters of the designator, as `packPiece` gives them. */
  piece: Uint16Array;
  /** An index into the catalog's `groupSets`. */
  groupSet: Uint16Array;
  /** An index into the catalog's `owners`. */
  owner: Uint16Array;
  active: Uint8Array;
  bright: Uint8Array;
}

/** What `viewColumns` takes for a row. The checksum needs it to be whole 32-bit words. */
const BYTES_PER_ROW = 116;

type ColumnReader = <View extends ArrayBufferView>(
  Type: new (buffer: ArrayBuffer, offset: number, length: number) => View,
) => View;

/** Each call of the reader views the next `size` values of the buffer. */
export function createColumnReader(buffer: ArrayBuffer, size: number): ColumnReader {
  let offset = 0;
  return (Type) => {
    const view = new Type(buffer, offset, size);
    offset += view.byteLength;
    return view;
  };
}

export function viewColumns(buffer: ArrayBuffer): Columns {
  const size = buffer.byteLength / BYTES_PER_ROW;
  const take = createColumnReader(buffer, size);

  // Widest first: a typed array must start at a multiple of its width.
  const elements = Object.fromEntries(ELEMENT_FIELDS.map((field) => [field, take(Float64Array)]));
  return {
    buffer,
    size,
    elements: elements as Columns["elements"],
    addedAtMs: take(Float64Array),
    rcsM2: take(Float64Array),
    standardMagnitude: take(Float32Array),
    type: take(Float32Array),
    noradId: take(Uint32Array),
    hostId: take(Uint32Array),
    namesStart: take(Uint32Array),
    launchStart: take(Uint32Array),
    summaryStart: take(Uint32Array),
    piece: take(Uint16Array),
    groupSet: take(Uint16Array),
    owner: take(Uint16Array),
    active: take(Uint8Array),
    bright: take(Uint8Array),
  };
}

export function createColumns(size: number): Columns {
  const columns = viewColumns(new ArrayBuffer(size * BYTES_PER_ROW));
  for (const field of ELEMENT_FIELDS) columns.elements[field].fill(NaN);
  return columns;
}

function listViews({ elements, ...others }: Columns): Float64Array[] {
  return Object.values({ ...others, ...elements }).filter(ArrayBuffer.isView) as Float64Array[];
}

/** A copy with empty rows at its end. */
export function extendColumns(columns: Columns, addedCount: number): Columns {
  const extended = createColumns(columns.size + addedCount);
  const sources = listViews(columns);
  listViews(extended).forEach((view, index) => view.set(sources[index]!));
  return extended;
}

/** The first index of ascending `values` that holds `target` or more; the length if none does. */
export function findFirstAtLeast(values: ArrayLike<number>, target: number): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle]! < target) low = middle + 1;
    else high = middle;
  }
  return low;
}
