import { joinBytes } from '../../formats/joinBytes.js';
import { failures } from './failures.js';

/** One request and its whole answer, within the limits of size and time. */
export async function exchange(transport, address, options) {
  const { method, headers, body, allowPrivate, signal, stallMs, timeoutMs, budget } = options;
  if (signal?.aborted) throw failures.cancelled();

  const controller = new AbortController();
  let stop;
  const stopped = new Promise((_, reject) => {
    stop = (failure) => {
      reject(failure);
      controller.abort();
    };
  });
  const cancel = () => stop(failures.cancelled());
  signal?.addEventListener('abort', cancel);

  const startedAt = Date.now();
  const overall =
    Number.isFinite(timeoutMs) &&
    setTimeout(() => stop(failures.tooSlow(address.host, timeoutMs)), timeoutMs - budget.spentMs);
  let stall;
  const noteProgress = () => {
    clearTimeout(stall);
    if (!controller.signal.aborted)
      stall = setTimeout(() => stop(failures.stalled(address.host, stallMs)), stallMs);
  };

  const explain = (error) => {
    if (error.code === 'PRIVATE_ADDRESS') throw failures.privateAddress(address.host);
    if (error.code === 'RELAY_UNREACHABLE') throw failures.relayStopped(error);
    throw failures.unreachable(address.host, error);
  };

  async function receive() {
    noteProgress();
    const request = { method, headers, body, allowPrivate, signal: controller.signal };
    const answer = await transport(address.href, request).catch(explain);
    const streamed = options.onChunk && answer.status >= 200 && answer.status < 300;
    const pieces = answer.body[Symbol.asyncIterator]();
    const chunks = [];
    let size = 0;
    for (;;) {
      noteProgress();
      const { done, value } = await pieces.next().catch(explain);
      if (done || controller.signal.aborted) break;
      size += value.length;
      if (size > options.maxBytes) throw failures.tooLarge(options.maxBytes);
      if (streamed) await options.onChunk(value, answer);
      else chunks.push(value);
    }
    return { status: answer.status, headers: answer.headers, bytes: joinBytes(chunks) };
  }

  try {
    return await Promise.race([receive(), stopped]);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(stall);
    clearTimeout(overall);
    signal?.removeEventListener('abort', cancel);
    budget.spentMs += Date.now() - startedAt;
  }
}
