import IconStar from "@tabler/icons-react-native/IconStar";
import IconStarFilled from "@tabler/icons-react-native/IconStarFilled";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/button";
import { useIsFavourite } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { formatNumber } from "@/lib/format";
import { toast } from "@/lib/toast";
import { MAX_FAVOURITES } from "@skyglint/api/account/saved-items";
import { isCatalogued } from "@skyglint/api/catalog/objects";

export function FavouriteButton({ noradId, name }: { noradId: number; name: string }): ReactNode {
  const { favourites } = useApp();
  const isFavourite = useIsFavourite(noradId);
  if (!isCatalogued(noradId) && !isFavourite) return null;

  function add(): void {
    if (favourites.hasRoom()) favourites.add(noradId);
    else toast.error(`At most ${formatNumber(MAX_FAVOURITES)} favourites`);
  }

  function remove(): void {
    favourites.remove(noradId);
    toast.info("Favourite removed", { label: "Undo", onPress: add });
  }

  return (
    <IconButton
      icon={isFavourite ? IconStarFilled : IconStar}
      label={isFavourite ? `Remove ${name} from favourites` : `Add ${name} to favourites`}
      colour={isFavourite ? "glint" : "muted"}
      onPress={isFavourite ? remove : add}
    />
  );
}
