/** The live region is in the page from the start, since one added later is often not read. */
export function announce(text: string): void {
  document.getElementById('announcer')?.replaceChildren(text);
}
