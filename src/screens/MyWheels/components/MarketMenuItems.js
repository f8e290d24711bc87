import { MenuItem } from './MenuItem';
import { PublishSheet } from './PublishSheet';
import { UnpublishSheet } from '../../../components/market/UnpublishSheet';
import { useSheet } from '../../../components/sheet/SheetContext';
import { hasUnpublishedEdits } from '../../../domain/market';

export function MarketMenuItems({ wheel }) {
  const { openSheet } = useSheet();
  const confirmPublish = () => openSheet(<PublishSheet wheel={wheel} />);
  const confirmUnpublish = () =>
    openSheet(<UnpublishSheet name={wheel.name} marketId={wheel.publishedMarketId} />);

  if (!wheel.publishedMarketId) {
    return <MenuItem icon="globe-outline" label="Publish" onPress={confirmPublish} />;
  }
  return (
    <>
      {hasUnpublishedEdits(wheel) && (
        <MenuItem
          icon="cloud-upload-outline"
          label="Update in Market"
          description="Edited since you published it"
          onPress={confirmPublish}
        />
      )}
      <MenuItem icon="eye-off-outline" label="Unpublish" onPress={confirmUnpublish} />
    </>
  );
}
