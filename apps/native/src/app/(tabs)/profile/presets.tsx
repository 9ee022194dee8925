export { PresetsScreen as default } from "@/components/account/presets-screen";
