/**
 * In a browser, true-sheet measures a hidden copy of each sheet's content. Removing the copy's test
 * IDs keeps them unique, as they are on a phone.
 */
export function keepTestIdsUnique(): void {
  const observer = new MutationObserver(() => {
    document
      .querySelectorAll('[data-truesheet-measure] [data-testid]')
      .forEach(element => element.removeAttribute('data-testid'));
  });
  observer.observe(document.body, { childList: true, subtree: true });
}
