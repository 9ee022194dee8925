export { RemindersScreen as default } from "@/components/notifications/reminders-screen";
