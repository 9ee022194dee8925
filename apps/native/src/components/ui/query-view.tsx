import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useRetryAction } from "@/hooks/use-action";
import { useReachable } from "@/hooks/use-connection";
import { describeError, isRefusal, isUnreachable } from "@/lib/api-error";

import { Banner } from "./banner";
import { EmptyState } from "./empty-state";
import { SkeletonRows } from "./loading";

interface FailureProps {
  query: Pick<UseQueryResult, "error"> & { refetch(): unknown };
  className?: string;
}

/** In place of content that could not be fetched. */
export function QueryFailure({ query: { error, refetch }, className }: FailureProps): ReactNode {
  const offline = isUnreachable(error);
  const missing = isRefusal(error, "not_found");
  const title = missing ? "Not found" : "This did not load";
  return (
    <EmptyState
      icon={offline ? IconCloudOff : IconAlertTriangle}
      title={offline ? "No connection" : title}
      message={describeError(error)}
      action={missing ? undefined : { label: "Try again", onPress: refetch }}
      className={className}
    />
  );
}

/** Over content that was fetched earlier, while it cannot be brought up to date. */
export function SavedCopyBanner({ query: { error, refetch }, className }: FailureProps): ReactNode {
  const reachable = useReachable();
  const retry = useRetryAction(refetch);
  if (reachable && !error) return null;
  return (
    <Banner
      icon={IconCloudOff}
      tone="warning"
      message={`${reachable ? "Could not refresh" : "Offline"}. Showing a saved copy.`}
      action={retry}
      className={className}
    />
  );
}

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
