const PICTURES_AWAITED_MS = 5000;
const PAGE_ALONE = `
#printed { display: none; }
@media print {
  html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light !important; }
  body > * { display: none !important; }
  #printed { display: block !important; }
}`;

/** expo-print prints the app's own screen in a browser, so the page joins the document and hides the rest. */
export async function printPage({ title, styles, body }) {
  document.getElementById('printed')?.remove();
  const page = Object.assign(document.createElement('div'), { id: 'printed' });
  page.innerHTML = `<style>${PAGE_ALONE}${styles}</style>${body}`;
  document.body.append(page);

  const pictures = [...page.querySelectorAll('img')];
  const patience = new Promise((resolve) => setTimeout(resolve, PICTURES_AWAITED_MS));
  await Promise.race([Promise.allSettled(pictures.map((picture) => picture.decode())), patience]);
  for (const picture of pictures) if (!picture.naturalWidth) picture.remove();

  // The title names the saved PDF.
  const screenTitle = document.title;
  document.title = title;
  function restore() {
    page.remove();
    document.title = screenTitle;
  }
  window.addEventListener('afterprint', restore, { once: true });
  window.print();
}
