import { toast } from "@/lib/toast";

import { useServices } from "./use-services";

function reportFailure(): void {
  toast.error("This link cannot be opened");
}

/** Opens a web page in the browser. Links come from feeds, so no other scheme is followed. */
export function useOpenLink(): (url: string) => void {
  const { system } = useServices();
  return (url) => {
    if (/^https?:\/\//i.test(url)) system.openUrl(url).catch(reportFailure);
    else reportFailure();
  };
}
