import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Avatar } from '../../components/Picture';
import { Row } from '../../components/Row';
import { open } from '../../stores/navigation';

/** Heads the list of one source's posts. */
export function SourceSummary({ source }) {
  return (
    <View>
      <Row
        leading={<Avatar uri={source.avatarUrl} name={source.title} />}
        title={source.title}
        description={source.failure ?? source.description}
        control={
          <IconButton
            icon="options"
            caption="Edit"
            label="Edit source"
            onPress={() => open('Source', { id: source.id })}
          />
        }
      />
    </View>
  );
}
