export { AddElementsScreen as default } from "@/components/catalog/own-elements-forms";
