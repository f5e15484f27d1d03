import { Choice } from '../../components/Segments';
import { Banner } from '../../components/States';

const OPTIONS = [
  { value: true, label: 'Full article' },
  { value: false, label: 'Feed text' },
];

/** Shown where the two texts are known to differ. For any other post the switch is under More. */
export function FullTextSwitch({ post, fullText, bannerStyle }) {
  const { available, wanted, fetching, failure, choose, retry } = fullText;
  const hasMedia = ['podcast', 'video'].includes(post.sourceType);
  if (!available || !(wanted || (post.summaryOnly && !hasMedia))) return null;
  return (
    <>
      <Choice label="Text to show" options={OPTIONS} value={wanted} onChange={choose} />
      {fetching && <Banner icon="cloud-download" message="Fetching the full article…" style={bannerStyle} />}
      {Boolean(failure) && (
        <Banner
          icon="alert-circle"
          message={`${failure} Showing the feed’s text.`}
          action={{ label: 'Retry', onPress: retry }}
          style={bannerStyle}
        />
      )}
    </>
  );
}
