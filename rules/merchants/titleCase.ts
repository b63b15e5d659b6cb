const INITIALS = /^(?!(?:st|mr|mrs|dr|mc)$)[b-df-hj-np-tv-xz]{1,4}$/;
const SMALL_WORDS = /^(?:of|and|the|de|del|di|du|des|da|von|van|der|am|im|zum|zur)$/;

/** For a name all in one case, as banks write them. Any other is left as its owner wrote it. */
export function inTitleCase(name: string): string {
  const lower = name.replace(/İ/g, 'i').toLowerCase();
  if (name !== name.toUpperCase() && name !== lower) return name;
  return lower.replace(/\b[od]'(?=\w{3})|[^\s&./(-]+/g, (word, at: number) => {
    if (INITIALS.test(word)) return word.toUpperCase();
    return at > 0 && SMALL_WORDS.test(word) ? word : word.charAt(0).toUpperCase() + word.slice(1);
  });
}
