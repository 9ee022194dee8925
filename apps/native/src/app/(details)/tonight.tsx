export { TonightScreen as default } from "@/components/passes/tonight/tonight-screen";
