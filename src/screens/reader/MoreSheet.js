import { nameOf } from '../../core/reading/citation';
import { copy, share, visitLink } from '../../stores/links';
import { toggleRead } from '../../stores/posts';
import { ActionSheet, SheetAction } from './ActionSheet';
import { AreaActions } from './AreaActions';

export function MoreSheet({ post, passage, fullText, onClose }) {
  const { url } = post;
  return (
    <ActionSheet title={nameOf(post)} onClose={onClose}>
      {Boolean(url) && (
        <>
          <SheetAction icon="open" label="Open original" onPress={() => visitLink(url)} />
          <SheetAction icon="share" label="Share" onPress={() => share({ url, title: nameOf(post) })} />
          <SheetAction icon="link" label="Copy link" onPress={() => copy(url, 'Link copied')} />
        </>
      )}
      {fullText.available && (
        <SheetAction
          icon="document-text"
          label={fullText.wanted ? 'Show feed text' : 'Show full article'}
          description="Remembered for this source"
          onPress={() => fullText.choose(!fullText.wanted)}
        />
      )}
      <SheetAction
        icon={post.readAt ? 'ellipse' : 'checkmark-circle'}
        label={post.readAt ? 'Mark as unread' : 'Mark as read'}
        onPress={() => toggleRead(post)}
      />
      <AreaActions place="more" post={post} passage={passage} Action={SheetAction} />
    </ActionSheet>
  );
}
