import { UserError } from '../formats/UserError';

const CLOSED_CHECK_MS = 500;

export const redirectUri = () => `${window.location.origin}/signed-in.html`;

/** The window opens before its address is known, because browsers allow one only just after a tap. */
export async function openAuthSession(address) {
  const popup = window.open('', '_blank', 'popup,width=520,height=720');
  try {
    const url = await address;
    if (!popup)
      throw new UserError('The browser blocked the sign-in window. Allow pop-ups here and try again.');
    popup.opener = null;
    popup.location.href = url;
  } catch (error) {
    popup?.close();
    throw error;
  }
  return answerFrom(popup);
}

function answerFrom(popup) {
  return new Promise((resolve) => {
    const channel = new BroadcastChannel('signed-in');
    let looksClosed = false;
    // A site that isolates its window makes it look closed at once, so the user must be back here too.
    // Two checks in a row leave time for an answer sent just before closing.
    const timer = setInterval(() => {
      const isClosed = popup.closed && document.hasFocus();
      if (isClosed && looksClosed) finish(null);
      looksClosed = isClosed;
    }, CLOSED_CHECK_MS);

    function finish(url) {
      clearInterval(timer);
      channel.close();
      resolve(url);
    }
    channel.onmessage = (event) => finish(event.data);
  });
}
