import fc from "fast-check";

const PARTS = { path: "params", query: "query" };

function listBodyFields(document, described, place) {
  const schema = document.components.schemas[described.$ref?.split("/").at(-1)] ?? described;
  const children = schema.items ? [schema.items] : (schema.properties ?? {});
  return [
    { place, schema },
    ...Object.entries(children).flatMap(([key, child]) =>
      listBodyFields(document, child, [...place, key]),
    ),
  ];
}

/** All that the OpenAPI document lets a route take, each with its schema and its place in an example. */
export function listFields(document, route) {
  const [method, path] = route.split(" ");
  const { parameters = [], requestBody } = document.paths[path][method.toLowerCase()];
  const body = requestBody?.content["application/json"].schema;
  return [
    ...parameters
      .filter((parameter) => parameter.in in PARTS)
      .map(({ in: part, name, schema }) => ({ place: [PARTS[part], name], schema })),
    ...(body ? listBodyFields(document, body, ["body"]) : []),
  ];
}

function allowedText({ format, pattern, minLength, maxLength }) {
  if (format === "uuid") return fc.uuid({ version: 4 });
  if (format === "email") return fc.stringMatching(/^[\w+-]{1,60}@example\.test$/);
  if (format === "date-time") {
    const years = { min: new Date("0000-01-01"), max: new Date("9999-12-31"), noInvalidDate: true };
    return fc.date(years).map((date) => date.toISOString());
  }
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.string({ minLength, maxLength }),
    fc.string({ unit: "grapheme", minLength, maxLength }),
  );
}

/** Values from anywhere in a schema's range, its ends most of all. They get past validation. */
export function allowedValue(schema) {
  const range = { min: schema.minimum, max: schema.maximum };
  const [type] = [schema.type].flat();
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (type === "string") return allowedText(schema);
  if (type === "integer") return fc.integer(range);
  if (type === "number") return fc.double(range);
  return type === "boolean" ? fc.boolean() : fc.constant([]);
}
