/** Example: "Ana Ruiz ana. ruiz@example.com", where the word before the address repeats a name. */
function hasSplitAddress(nameWords: string[]): boolean {
  const lastWord = nameWords.at(-1) ?? '';
  const fragment = lastWord.replace(/[._-]$/, '');
  const hasSeparator = fragment !== lastWord;

  return nameWords.slice(0, -1).some(word => {
    const lowerCaseWord = word.toLowerCase();
    // Without a separator, only a change of case distinguishes the fragment from a name like "Li Li".
    if (!hasSeparator) {
      return fragment === lowerCaseWord && fragment !== word;
    }
    return fragment.toLowerCase() === lowerCaseWord || fragment === lowerCaseWord[0];
  });
}

/** Example: "Ana Ruiz-ana@example.com", where the address starts with the rest of the name. */
function hasJoinedName(nameWords: string[], address: string): boolean {
  const capitalizedWord = /^([A-Z][a-z]+)-[a-z]/.exec(address)?.[1];
  return capitalizedWord !== undefined && !nameWords.some(word => word.includes(capitalizedWord));
}

/** Checks `text` in which only a space separates the name from the address that follows it. */
export function findBoundaryProblem(text: string): string | undefined {
  const words = text.split(' ');
  const address = words.find(word => word.includes('@'));
  if (!address || !/^\w/.test(address)) {
    return undefined;
  }
  const nameWords = words.slice(0, words.indexOf(address));
  const isAmbiguous =
    nameWords.length > 0 && (hasSplitAddress(nameWords) || hasJoinedName(nameWords, address));
  return isAmbiguous ? 'Where does the name end? Put a comma before the email address' : undefined;
}
