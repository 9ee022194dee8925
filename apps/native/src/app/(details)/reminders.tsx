export { RemindersScreen as default } from "@/components/passes/reminders-screen";
