export function findFirebaseFiles(): { android: string; ios: string } | null;
export function readColour(name: string, theme?: "dark" | "night"): string;
