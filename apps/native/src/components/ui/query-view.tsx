import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { QueryFailure } from "./query-failure";
import { SkeletonRows } from "./skeleton";

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** A query's data if there is any, however old. Otherwise its skeleton or its failure. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <QueryFailure query={query} />;
  return skeleton ?? <SkeletonRows />;
}
