import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { z } from "zod";

import { NotFoundScreen } from "./error-screens";

interface DetailRouteProps<Id> {
  title: string;
  params: z.ZodType<{ id: Id }>;
  children(id: Id): ReactNode;
}

/** A route that ends in an id. A link can hold anything, so a malformed id never reaches the screen. */
export function DetailRoute<Id>({ title, params, children }: DetailRouteProps<Id>): ReactNode {
  const { success, data } = params.safeParse(useLocalSearchParams());
  return (
    <>
      <Stack.Screen options={{ title }} />
      {success ? children(data.id) : <NotFoundScreen />}
    </>
  );
}
