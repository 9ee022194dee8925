export { CollectionScreen as default } from "@/components/game/collection-screen";
