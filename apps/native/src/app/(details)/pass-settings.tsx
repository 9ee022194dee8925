export { PassSettingsScreen as default } from "@/components/passes/pass-settings-screen";
