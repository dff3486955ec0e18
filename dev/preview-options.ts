/** The preview's query parameters, as they were at page load. */
export const previewOptions = new URLSearchParams(window.location.search);

/** Drops `name` from the address, so that a reload does not apply it again. */
export function removeOptionFromUrl(name: string): void {
  const url = new URL(window.location.href);
  url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
}
