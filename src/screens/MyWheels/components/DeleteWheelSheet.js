import { ConfirmSheet } from '../../../components/sheet/ConfirmSheet';
import { showToast } from '../../../components/Toast';
import { showWheelError } from '../../../components/useWheelCommands';
import { useAppActions } from '../../../store/StoreContext';

export function DeleteWheelSheet({ wheel }) {
  const { deleteWheel } = useAppActions();
  const sentences = [
    wheel.isBuiltIn ? 'A fresh Lucky Color wheel will take its place.' : 'This can’t be undone.',
    'Its spins stay in History.',
    wheel.publishedMarketId && 'It also stays in the Market, where you can still unpublish it.',
  ];

  function handleConfirm() {
    const { errorCode } = deleteWheel(wheel.id);
    if (errorCode) showWheelError(errorCode);
    else showToast(wheel.isBuiltIn ? 'Lucky Color is fresh again' : 'Wheel deleted');
  }

  return (
    <ConfirmSheet
      title={`Delete “${wheel.name}”?`}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel="Delete wheel"
      onConfirm={handleConfirm}
    />
  );
}
