const STATUS_EVENTS = ['play', 'playing', 'pause', 'waiting', 'timeupdate', 'durationchange', 'seeked'];

export const claimSoundOutput = async () => {};

// expo-audio's browser player leaves a failed `play()` unhandled and never reports buffering.
export function openSound(recording, onStatus) {
  const audio = new Audio();
  const stop = new AbortController();
  const on = (type, listener) => audio.addEventListener(type, listener, { signal: stop.signal });
  const report = (event) =>
    onStatus({
      playing: !audio.paused,
      loading: !audio.paused && audio.readyState < audio.HAVE_FUTURE_DATA,
      seconds: audio.currentTime,
      duration: Number.isFinite(audio.duration) ? audio.duration : 0,
      ended: event?.type === 'ended',
    });
  for (const type of [...STATUS_EVENTS, 'ended']) on(type, report);
  on('error', () => onStatus({ failed: true }));

  // A recording that cannot load raises `error`; a start that the browser refuses leaves it paused.
  const play = () => audio.play().catch(() => stop.signal.aborted || audio.error || report());

  function replace({ uri, title, subtitle, imageUrl, startSeconds, rate }) {
    Object.assign(audio, {
      src: uri,
      defaultPlaybackRate: rate,
      playbackRate: rate,
      currentTime: startSeconds,
    });
    play();
    if (!navigator.mediaSession) return;
    const artwork = imageUrl ? [{ src: imageUrl }] : [];
    navigator.mediaSession.metadata = new MediaMetadata({ title, artist: subtitle, artwork });
  }
  replace(recording);

  return {
    replace,
    play,
    pause: () => audio.pause(),
    seek: (seconds) => (audio.currentTime = seconds),
    setRate: (value) => (audio.playbackRate = value),
    close() {
      stop.abort();
      audio.removeAttribute('src');
      audio.load();
    },
  };
}
