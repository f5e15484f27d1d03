// A browser's Back cannot be held: it follows the page's history.
export function useBackButton() {}
