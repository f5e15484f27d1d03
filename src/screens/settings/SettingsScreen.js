import { View } from 'react-native';
import { Slot } from '../../components/Boundary';
import { Section } from '../../components/Card';
import { Row, SwitchRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Choice } from '../../components/Segments';
import { StepperRow } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { changeSettings, useSetting } from '../../stores/app';
import { open } from '../../stores/navigation';
import { exportSubscriptions, importSubscriptions } from '../../stores/sources';
import { GUTTER, LINE_WIDTHS, TEXT_SIZES } from '../../theme';

const THEMES = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'sepia', label: 'Sepia' },
  { value: 'dark', label: 'Dark' },
];

function useBound(key) {
  return { value: useSetting(key), onChange: (value) => changeSettings({ [key]: value }) };
}

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <Section title="Appearance">
        <View style={{ paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 6 }}>
          <Text type="label">Theme</Text>
          <Choice label="Theme" options={THEMES} {...useBound('theme')} />
        </View>
        <StepperRow title="Text size" {...TEXT_SIZES} {...useBound('textSize')} />
        <StepperRow
          title="Line width"
          description="In characters"
          step={5}
          {...LINE_WIDTHS}
          {...useBound('lineWidth')}
        />
      </Section>
      <Section title="Feeds">
        <SwitchRow
          title="Refresh on Wi-Fi only"
          description="A refresh by hand still uses any connection."
          {...useBound('wifiOnly')}
        />
        <SwitchRow
          title="Mark read on scroll"
          description="Posts that you scroll past count as read."
          {...useBound('readOnScroll')}
        />
        <Row title="Sources and folders" opens onPress={() => open('Sources')} />
        <Row title="Import OPML" onPress={importSubscriptions} />
        <Row title="Export OPML" onPress={exportSubscriptions} />
      </Section>
      <Slot name="settingsSections" />
    </Screen>
  );
}
