import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { getApp } from '../../stores/app';
import { attempt, messageOf } from '../../stores/feedback';
import { startReply, useConversation } from '../../stores/replies';
import { Button } from '../Button';
import { ErrorText } from '../Field';
import { Text } from '../Text';
import { CheckMail } from './CheckMail';
import { Letter } from './Letter';

/** Long enough for a bounce to have come back. */
const CHECK_AFTER_MS = 5000;

/** The user's replies to a post and its writer's answers, under the post. */
export function Conversation({ post }) {
  const { data, error } = useConversation(post.id);
  if (error) return <ErrorText>{messageOf(error)}</ErrorText>;
  const hasDraft = data?.draftIds.includes(post.id);
  if (!hasDraft && !data?.letters.length) return null;
  return (
    <View style={{ marginVertical: 16, gap: 12 }}>
      <Text type="section" heading={2}>
        Your conversation
      </Text>
      {data.letters.length > 0 && <Letters key={post.id} post={post} {...data} />}
      {hasDraft && (
        <Button
          look="outlined"
          icon="create"
          label="Continue your draft"
          onPress={() => startReply({ itemId: post.id })}
        />
      )}
    </View>
  );
}

function Letters({ post, letters, draftIds }) {
  const newIds = useNewAnswers(letters);
  const awaited = letters.at(-1).status === 'sent' && letters.at(-1).id;
  useEffect(() => {
    const timer = awaited && setTimeout(() => attempt(getApp().mailCheck.run), CHECK_AFTER_MS);
    return () => clearTimeout(timer);
  }, [awaited]);

  return (
    <>
      <View role="list" aria-label="Your conversation" style={{ gap: 12 }}>
        {letters.map((letter) => (
          <Letter
            key={letter.id}
            letter={letter}
            link={post.url}
            isNew={newIds.includes(letter.id)}
            hasDraft={draftIds.includes(letter.id)}
          />
        ))}
      </View>
      <CheckMail label="Check for answers" />
    </>
  );
}

/** Answers count as seen once their post is on screen, and keep their "New" until it is left. */
function useNewAnswers(letters) {
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState([]);
  const unseen = letters.filter(({ outgoing, seenAt }) => !outgoing && !seenAt).map(({ id }) => id);
  if (unseen.some((id) => !newIds.includes(id))) setNewIds([...newIds, ...unseen]);

  const unseenKey = unseen.join();
  useEffect(() => {
    if (isFocused && unseenKey) attempt(() => getApp().replies.markSeen(unseenKey.split(',')));
  }, [isFocused, unseenKey]);
  return newIds;
}
