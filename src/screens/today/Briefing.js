import moment from 'moment';
import { Text } from '../../components/Text';
import { useNow } from '../../stores/useNow';

export function Briefing() {
  return <Text type="display">{moment(useNow()).format('LT')}</Text>;
}
