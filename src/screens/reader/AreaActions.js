import { Boundary } from '../../components/Boundary';
import { contributions } from '../../features';

export function AreaActions({ place, ...props }) {
  return contributions('readerActions')
    .filter((action) => (action.place ?? 'more') === place)
    .map(({ component: Part }, index) => (
      <Boundary key={index}>
        <Part {...props} />
      </Boundary>
    ));
}
