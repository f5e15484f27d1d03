import { printAsync } from 'expo-print';
import { escapeHtml } from '../formats/html/escapeHtml';

const POLICY = "default-src 'none'; img-src http: https:; style-src 'unsafe-inline'";
// iOS takes its margins from here, in points, and Android from the page's own styles.
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Opens the system's print dialog on a page of its own. */
export async function printPage({ title, styles, body }) {
  const html = `<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${POLICY}"><title>${escapeHtml(title)}</title>
    <style>body { margin: 0; } ${styles}</style></head><body>${body}</body></html>`;
  try {
    await printAsync({ html, margins: MARGINS });
  } catch (error) {
    // iOS reports a dialog closed without printing as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
