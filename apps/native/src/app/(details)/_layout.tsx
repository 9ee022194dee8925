export { ModalStack as default } from "@/components/navigation/stacks";
