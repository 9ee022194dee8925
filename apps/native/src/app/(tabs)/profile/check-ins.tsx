export { CheckInsScreen as default } from "@/components/game/check-ins-screen";
