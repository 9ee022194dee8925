export { OwnElementsScreen as default } from "@/components/catalog/own-elements-screen";
