import IconStar from "@tabler/icons-react-native/IconStar";
import IconStarFilled from "@tabler/icons-react-native/IconStarFilled";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { useIsFavourite } from "@/hooks/use-favourites";
import { useServices } from "@/hooks/use-services";
import { hasRoomForFavourite, setFavourite } from "@/lib/catalog/favourites";
import { formatNumber } from "@/lib/format";
import { toast } from "@/lib/toast";
import { MAX_FAVOURITES } from "@skyglint/api/account/saved-items";

export function FavouriteButton({ noradId, name }: { noradId: number; name: string }): ReactNode {
  const services = useServices();
  const isFavourite = useIsFavourite(noradId);

  function add(): void {
    if (hasRoomForFavourite(services)) setFavourite(services, noradId, true);
    else toast.error(`At most ${formatNumber(MAX_FAVOURITES)} favourites`);
  }

  function remove(): void {
    setFavourite(services, noradId, false);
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
