import { Section } from '../../components/Card';
import { SwitchRow } from '../../components/Row';
import { changeSettings, useSetting } from '../../stores/app';

export function VideoSettings() {
  return (
    <Section title="Videos">
      <SwitchRow
        title="Show Videos tab"
        description="Lists the video channels that you follow, with thumbnails."
        value={useSetting('showVideos')}
        onChange={(showVideos) => changeSettings({ showVideos })}
      />
    </Section>
  );
}
