import IconAward from "@tabler/icons-react-native/IconAward";
import type { ReactNode } from "react";

import { PlayersOnly } from "@/components/account/players-only";
import { SkeletonRows } from "@/components/ui/loading";
import { QueryFailure } from "@/components/ui/query-view";
import { useCollection } from "@/hooks/use-game";
import type { Collection } from "@skyglint/api/game/collection";

interface CollectionViewProps {
  children(collection: Collection): ReactNode;
}

/** A screen's content once the phone has the collection, and until then why it has not. */
export function CollectionView({ children }: CollectionViewProps): ReactNode {
  const { collection, query } = useCollection();
  if (collection) return children(collection);
  return (
    <PlayersOnly icon={IconAward} title="Your collection" message="Sign in to see it.">
      {query.isError ? <QueryFailure query={query} /> : <SkeletonRows />}
    </PlayersOnly>
  );
}
