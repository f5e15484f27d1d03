import { Section } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { guidePages } from '../../data/guide';
import { open } from '../../stores/navigation';
import { SuggestedWriters } from './SuggestedWriters';

export function GuideScreen() {
  return (
    <Screen title="Guide">
      <Section title="How it works">
        {guidePages.map(({ id, icon, title }) => (
          <Row key={id} icon={icon} title={title} opens onPress={() => open('GuidePage', { id })} />
        ))}
      </Section>
      <SuggestedWriters />
    </Screen>
  );
}
