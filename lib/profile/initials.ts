/** Returns the first letters of the first two words. Emoji and punctuation are skipped. */
export function getInitials(displayName: string): string {
  return displayName
    .normalize()
    .split(/\s+/)
    .flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
