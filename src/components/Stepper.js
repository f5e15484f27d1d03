import clamp from 'lodash/clamp';
import { IconButton } from './Button';
import { Row } from './Row';
import { Text } from './Text';

/** A Row that sets a number with minus and plus. */
export function StepperRow({ title, description, value, least, most, step = 1, onChange }) {
  const button = (icon, verb, change, limit) => (
    <IconButton
      icon={icon}
      color="primary"
      label={`${verb} ${title.toLowerCase()}`}
      disabled={value === limit}
      onPress={() => onChange(clamp(value + change, least, most))}
    />
  );
  const control = (
    <>
      {button('remove-circle', 'Decrease', -step, least)}
      <Text type="label" center aria-live="polite" style={{ minWidth: 28 }}>
        {value}
      </Text>
      {button('add-circle', 'Increase', step, most)}
    </>
  );
  return <Row title={title} description={description} control={control} />;
}
