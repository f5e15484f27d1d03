import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Row } from '../../components/Row';
import { siteOf } from '../../formats/address';
import { changeSettings, useSetting } from '../../stores/app';
import { askForSearchService } from '../../stores/discover';
import { toastWithUndo } from '../../stores/feedback';
import { open } from '../../stores/navigation';

export function PeopleSettings() {
  const service = useSetting('searchService');

  function remove() {
    changeSettings({ searchService: null });
    toastWithUndo('Search service removed', () => changeSettings({ searchService: service }));
  }

  return (
    <Section title="People and Discover">
      <Row
        title="Search service"
        description={
          service ? siteOf(service.address) : "None. Discover searches blogrolls and the app's own list."
        }
        onPress={askForSearchService}
        control={
          service && <Button look="plain" label="Remove" hint="Remove the search service" onPress={remove} />
        }
      />
      <Row
        title="Hidden and blocked"
        description="Restore posts, people and suggestions."
        opens
        onPress={() => open('Hidden')}
      />
    </Section>
  );
}
