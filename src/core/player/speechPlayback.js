import { speechPieces } from './speechPieces.js';

/** Reads paragraphs aloud, a piece at a time. Its `position` and `length` count paragraphs. */
export function createSpeechPlayback({ speech, paragraphs, start = 0, voice, rate }, onChange) {
  let paragraph = start;
  let pieces = [];
  let piece = 0;
  let playing = false;
  // Engines report a stopped utterance late, some as done and some as failed; only the newest one counts.
  let utterance = 0;

  const report = (more) =>
    onChange({ playing, position: paragraph, length: paragraphs.length, voice, error: null, ...more });

  function enter(index) {
    paragraph = index;
    pieces = speechPieces(paragraphs[index], speech.longestText);
    piece = 0;
  }

  function sayPiece() {
    const mine = ++utterance;
    speech.say(pieces[piece], {
      voice,
      rate,
      onDone: () => mine === utterance && advance(),
      onError() {
        if (mine !== utterance) return;
        playing = false;
        report({ error: 'This voice couldn’t read the text. Try another voice.' });
      },
    });
  }

  function advance() {
    if (++piece < pieces.length) return sayPiece();
    if (paragraph + 1 === paragraphs.length) return onChange({ finished: true });
    enter(paragraph + 1);
    report();
    sayPiece();
  }

  /** Silences the engine, applies `change`, and carries on from the start of the piece if still playing. */
  async function interrupt(change) {
    const mine = ++utterance;
    change();
    report();
    await speech.stop();
    if (playing && mine === utterance) sayPiece();
  }

  const seek = (index) =>
    interrupt(() => enter(Math.min(paragraphs.length - 1, Math.max(0, Math.round(index)))));
  enter(start);

  return {
    play: () => interrupt(() => (playing = true)),
    pause: () => interrupt(() => (playing = false)),
    seek,
    skip: (direction) => seek(paragraph + direction),
    setRate: (value) => interrupt(() => (rate = value)),
    setVoice: (value) => interrupt(() => (voice = value)),
    close() {
      utterance++;
      speech.stop();
    },
  };
}
