/** Laying out even unseen words takes time that the change on screen should have first. */
const AFTER_PAINT_MS = 150;

/** The live region is in the page from the start, since one added later is often not read. */
export function announce(text: string): void {
  setTimeout(() => document.getElementById('announcer')?.replaceChildren(text), AFTER_PAINT_MS);
}
