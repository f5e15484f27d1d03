export const SKIP_SECONDS = { back: 15, forward: 30 };
const PROGRESS_EVERY_SECONDS = 5;

/** Plays recordings one after another. Its `position` and `length` count seconds; see `playQueue` for the rest. */
export function createQueuePlayback(queue, onChange) {
  const { openSound, tracks, subtitle, imageUrl, onProgress, onLoad } = queue;
  let { index = 0, startSeconds: seconds = 0, rate } = queue;
  let duration = 0;
  let reportedSeconds = seconds;
  let sound = null;
  let changingTrack = false;
  let opening = 0;

  function reportProgress(ended = false) {
    if (!ended && seconds === reportedSeconds) return;
    reportedSeconds = seconds;
    onProgress?.({ index, seconds, duration, ended });
  }

  function release() {
    opening++;
    changingTrack = false;
    sound?.close();
    sound = null;
  }

  function fail() {
    release();
    reportProgress();
    onChange({
      playing: false,
      loading: false,
      error: 'Couldn’t play this. Check the connection and try again.',
    });
  }

  function onStatus(status) {
    if (changingTrack) return;
    if (status.failed) return fail();
    seconds = status.seconds;
    duration = status.duration || duration;
    if (status.ended) {
      reportProgress(true);
      return index + 1 < tracks.length ? open(index + 1, 0) : onChange({ finished: true });
    }
    if (!status.playing || Math.abs(seconds - reportedSeconds) >= PROGRESS_EVERY_SECONDS) reportProgress();
    onChange({ playing: status.playing, loading: status.loading, position: seconds, length: duration });
  }

  async function open(trackIndex, startSeconds) {
    const mine = ++opening;
    changingTrack = true;
    sound?.pause();
    const track = tracks[trackIndex];
    [index, seconds, reportedSeconds] = [trackIndex, startSeconds, startSeconds];
    duration = track.seconds ?? 0;
    const { title } = track;
    onChange({
      title,
      index,
      playing: true,
      loading: true,
      position: seconds,
      length: duration,
      error: null,
    });
    try {
      const uri = typeof track.uri === 'function' ? await track.uri() : track.uri;
      if (mine !== opening) return;
      const recording = { uri, title, subtitle, imageUrl, startSeconds: seconds, rate };
      changingTrack = false;
      onLoad?.(uri);
      // One player serves the whole queue: a phone lets an app in the background keep its sound, but not start one.
      if (sound) sound.replace(recording);
      else sound = openSound(recording, onStatus);
    } catch {
      if (mine === opening) fail();
    }
  }

  function seek(target) {
    seconds = Math.max(0, duration ? Math.min(target, duration) : target);
    sound?.seek(seconds);
    onChange({ position: seconds });
  }

  return {
    play() {
      if (!sound) return open(index, seconds);
      onChange({ playing: true });
      sound.play();
    },
    pause() {
      if (changingTrack) release();
      else sound?.pause();
      onChange({ playing: false, loading: false });
    },
    seek,
    skip: (direction) => seek(seconds + (direction > 0 ? SKIP_SECONDS.forward : -SKIP_SECONDS.back)),
    goToTrack(trackIndex) {
      reportProgress();
      open(trackIndex, 0);
    },
    setRate(value) {
      rate = value;
      sound?.setRate(value);
    },
    close() {
      release();
      reportProgress();
    },
  };
}
