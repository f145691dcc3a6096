import { PAGE_PATHS } from "@sustento/shared";
import { openInBrowser } from "@/lib/open-in-browser";
import { useServices } from "./useServices";

type PageName = "terms" | "privacy" | "credits" | "complaints";

/** Opens one of the pages that our API serves. */
export function useOpenPage(): (page: PageName) => void {
  const { backend } = useServices();
  return (page) => openInBrowser(backend.url + PAGE_PATHS[page]);
}
