/** Uses the canvas directly: Expo's web version resizes in JavaScript, which stalls the page for seconds. */
export async function encodeJpeg(uri, { fit, quality }) {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const { width, height } = fit(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}
