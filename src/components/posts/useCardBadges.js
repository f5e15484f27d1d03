import { useState } from 'react';
import { contributions } from '../../features';
import { useQuery } from '../../stores/useQuery';

/** The badges that the areas give these posts, by post id. Earlier ones stay while a longer list loads. */
export function useCardBadges(posts) {
  const givers = contributions('cardBadges');
  const [shown, setShown] = useState({});
  const { data } = useQuery(
    async (app) => {
      const byPost = {};
      const given = posts.length > 0 ? await Promise.all(givers.map((giver) => giver.load(app, posts))) : [];
      for (const [id, badge] of given.flatMap(Object.entries)) (byPost[id] ??= []).push(badge);
      return byPost;
    },
    posts.map((post) => post.id),
    givers.flatMap((giver) => giver.tables),
  );
  if (data && JSON.stringify(data) !== JSON.stringify(shown)) setShown(data);
  return shown;
}
