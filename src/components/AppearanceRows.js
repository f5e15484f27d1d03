import { View } from 'react-native';
import { changeSettings, useSetting } from '../stores/app';
import { GUTTER, LINE_WIDTHS, TEXT_SIZES } from '../theme';
import { Choice } from './Segments';
import { StepperRow } from './Stepper';
import { Text } from './Text';

const THEMES = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'sepia', label: 'Sepia' },
  { value: 'dark', label: 'Dark' },
];

function useBound(key) {
  return { value: useSetting(key), onChange: (value) => changeSettings({ [key]: value }) };
}

export function ThemeRow() {
  return (
    <View style={{ paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 6 }}>
      <Text type="label">Theme</Text>
      <Choice label="Theme" options={THEMES} {...useBound('theme')} />
    </View>
  );
}

export const TextSizeRow = () => <StepperRow title="Text size" {...TEXT_SIZES} {...useBound('textSize')} />;

export const LineWidthRow = () => (
  <StepperRow
    title="Line width"
    description="In characters"
    step={5}
    {...LINE_WIDTHS}
    {...useBound('lineWidth')}
  />
);
