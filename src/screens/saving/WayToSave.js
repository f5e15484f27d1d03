import { Row } from '../../components/Row';

export function WayToSave() {
  return (
    <Row
      title="Save from any app"
      description="Tap Share on a page, PDF or image, then choose Blog RSS Reader. It may be under More."
      icon="share-social"
    />
  );
}
