export { OrbitScreen as default } from "@/components/friends/friends-screen";
