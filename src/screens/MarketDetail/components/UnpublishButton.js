import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { UnpublishSheet } from '../../../components/market/UnpublishSheet';
import { useSheet } from '../../../components/sheet/SheetContext';

export function UnpublishButton({ marketWheel }) {
  const navigation = useNavigation();
  const { openSheet } = useSheet();

  function closeDetail() {
    // The user may have left the screen during the request.
    if (navigation.isFocused()) navigation.goBack();
  }

  function confirmUnpublish() {
    const { name, objectId } = marketWheel;
    openSheet(<UnpublishSheet name={name} marketId={objectId} onUnpublished={closeDetail} />);
  }

  return (
    <Button label="Unpublish" icon="eye-off-outline" variant="surface" onPress={confirmUnpublish} />
  );
}
