export { TonightScreen as default } from "@/components/passes/tonight-screen";
