/** The file or folder name at the end of a file:// or content:// address. */
export const lastSegment = (uri) => decodeURIComponent(uri).split(/[/:]/).filter(Boolean).pop();
