import type { HttpBindings } from "@hono/node-server";
import { OpenAPIHono } from "@hono/zod-openapi";
import { z } from "zod";

import { RefusalBody } from "@skyglint/api/errors";
import type { Authenticator } from "@skyglint/core/account/authenticator";
import type { Context } from "@skyglint/core/context";
import { Refusal } from "@skyglint/core/refusal";

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: { context: Context; auth: Authenticator; clientAddress: string };
}

export type Router = OpenAPIHono<AppEnv>;

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  const sentence = message.endsWith(".") ? message : `${message}.`;
  return path.length > 0 ? `${path.join(".")}: ${sentence}` : sentence;
}

export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook(result) {
      if (result.success) return;
      const firstIssues = result.error.issues.slice(0, 3);
      throw new Refusal("invalid_request", firstIssues.map(describeIssue).join(" "));
    },
  });
}

function dropBlanks(query: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => String(value).trim()));
}

/** A route's query. A value that is left blank counts as not given. */
export function queryParams<Schema extends z.ZodObject>(
  schema: Schema,
): z.ZodPipe<z.core.$ZodTransform, Schema> {
  return z.preprocess(dropBlanks, schema);
}

interface JsonContent<Schema> {
  description: string;
  content: { "application/json": { schema: Schema } };
}

function json<Schema extends z.ZodType>(schema: Schema, description: string): JsonContent<Schema> {
  return { description, content: { "application/json": { schema } } };
}

export const REFUSED = json(RefusalBody, "Refused");

/** A route's request body. Unless it is `required`, a missing body skips validation. */
export function jsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { ...json(schema, "JSON"), required: true };
}

/** The responses of a route that answers with `schema`. */
export function jsonReply<Schema extends z.ZodType>(
  schema: Schema,
): { 200: JsonContent<Schema>; default: typeof REFUSED } {
  return { 200: json(schema, "Done"), default: REFUSED };
}

/** The responses of a route that answers 204. */
export const EMPTY_REPLY = { 204: { description: "Done" }, default: REFUSED };
