import { useState } from 'react';
import { IconButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Row } from '../../components/Row';
import { Loaded } from '../../components/States';
import { dismissSuggestion } from '../../stores/discover';
import { personName, useLatest, usePeopleQuery } from '../../stores/people';
import { SuggestionRow } from './SuggestionRow';

const FIRST = 6;
const MORE = 20;

function whoRecommends({ recommenders, people }) {
  const names = recommenders.map(personName).join(', ');
  return people > recommenders.length ? `${names} and ${people - recommenders.length} more` : names;
}

export function Recommendations({ followsPeople }) {
  const [limit, setLimit] = useState(FIRST);
  const query = usePeopleQuery((app) => app.discover.recommendations({ limit: limit + 1 }), [limit]);
  const data = useLatest(query);
  return (
    <Loaded query={{ ...query, data }}>
      {(blogs) => (
        <Section title="Recommended by people you read">
          {blogs.length === 0 && (
            <Row
              icon="compass"
              title="Nothing to suggest yet"
              description={
                followsPeople
                  ? 'When the people you read link to a blog, or list it in their blogroll, it appears here.'
                  : 'Follow a few people, and the blogs that they link to appear here. Start from a subject below.'
              }
            />
          )}
          {blogs.slice(0, limit).map((blog) => (
            <SuggestionRow
              key={blog.key}
              site={blog}
              description={`${blog.reason}\n${whoRecommends(blog)}`}
              control={
                <IconButton
                  icon="close"
                  label={`Dismiss ${blog.title}`}
                  onPress={() => dismissSuggestion(blog)}
                />
              }
            />
          ))}
          {blogs.length > limit && (
            <Row title="Show more" icon="chevron-down" onPress={() => setLimit(limit + MORE)} />
          )}
        </Section>
      )}
    </Loaded>
  );
}
