// Profile's page again, inside the modal, so that going back from it returns to the inbox.
export { NotificationSettingsScreen as default } from "@/components/notifications/notification-settings-screen";
