import type { ReactNode } from "react";

import { FavouritesScreen } from "@/components/profile/favourites-screen";

export default function FavouritesRoute(): ReactNode {
  return <FavouritesScreen />;
}
