export { FavouritesScreen as default } from "@/components/account/favourites-screen";
