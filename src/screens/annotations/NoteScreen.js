import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { nameOf } from '../../core/reading/citation';
import { getApp } from '../../stores/app';
import { useAction } from '../../stores/useAction';
import { useQuery } from '../../stores/useQuery';
import { Passage } from './Passage';

async function loadNote({ annotations, posts }, { id, highlight: highlightId }) {
  if (highlightId) {
    const highlight = (await annotations.highlightsOf(id)).find((candidate) => candidate.id === highlightId);
    return highlight ? { title: highlight.title, highlight, text: highlight.note ?? '' } : null;
  }
  // A note can be here without its post; it then names the post itself.
  const post = (await posts.get(id)) ?? (await annotations.byPost()).find(({ itemId }) => itemId === id);
  return post ? { title: nameOf(post), post: { ...post, id }, text: await annotations.noteOf(id) } : null;
}

/** A private note on a post or on one of its highlights. Each keystroke is saved, so leaving loses nothing. */
export function NoteScreen({ route: { params }, navigation }) {
  const query = useQuery((app) => loadNote(app, params), [params.id, params.highlight]);
  return (
    <Screen title="Note" actions={<Button look="plain" label="Done" onPress={navigation.goBack} />}>
      <Loaded query={query}>
        {(note) =>
          note ? (
            <NoteForm {...note} />
          ) : (
            <EmptyState
              icon="create"
              title="Nothing to write on"
              message="This post or highlight has been removed."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function NoteForm({ title, post, highlight, text: savedText }) {
  const [text, setText] = useState(savedText);
  // A browser would put the caret before the text. Once the field has the focus, the caret is the user's.
  const [caret, setCaret] = useState({ start: savedText.length, end: savedText.length });
  const saving = useAction((words) => {
    const { annotations } = getApp();
    return highlight ? annotations.setHighlightNote(highlight.id, words) : annotations.setNote(post, words);
  });

  function change(words) {
    setText(words);
    saving.run(words);
  }

  return (
    <Card title={title}>
      {highlight && <Passage text={highlight.text} lines={5} />}
      <Field
        multiline
        autoFocus
        label="Your note"
        help="Saved as you type. Only you can see it."
        value={text}
        selection={caret}
        onFocus={() => setCaret(undefined)}
        error={saving.error}
        onChangeText={change}
      />
      {Boolean(saving.error) && <Button label="Save again" onPress={() => saving.run(text)} />}
    </Card>
  );
}
