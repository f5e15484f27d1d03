import { Avatar } from '../../components/Picture';
import { Row } from '../../components/Row';
import { Loaded } from '../../components/States';
import { siteOf } from '../../formats/address';
import { ageOf } from '../../formats/wording';
import { openPerson, personName, usePeopleQuery } from '../../stores/people';
import { NoPeople } from './NoPeople';
import { RowList } from './RowList';

const byName = (a, b) => personName(a).localeCompare(personName(b));

export function PeopleList({ people: unblocked }) {
  const everyone = usePeopleQuery(async (app) => (await app.people.list()).sort(byName));
  const shownIds = new Set(unblocked.map(({ id }) => id));
  const standing = ({ id, lastItemAt }) => (shownIds.has(id) ? lastItemAt && ageOf(lastItemAt) : 'Blocked');
  return (
    <Loaded query={everyone}>
      {(people) => (
        <RowList items={people} keyOf={(person) => person.id} empty={<NoPeople title="No people yet" />}>
          {(person) => (
            <PersonRow
              person={person}
              description={
                person.title === personName(person) ? siteOf(person.url ?? person.feedUrl) : person.title
              }
              value={standing(person)}
            />
          )}
        </RowList>
      )}
    </Loaded>
  );
}

export function PersonRow({ person, ...row }) {
  const name = personName(person);
  return (
    <Row
      role="link"
      title={name}
      leading={<Avatar uri={person.avatarUrl} name={name} size={44} />}
      opens
      onPress={() => openPerson(person.id)}
      {...row}
    />
  );
}
