import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { LinkCard } from '../../components/LinkCard';
import { showToast } from '../../components/ToastHost';
import { useAppDispatch } from '../../store/hooks';
import { resetProgress } from '../../store/resetProgress';

export function ResetCard() {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  async function confirmReset() {
    closeDialog();
    if (await dispatch(resetProgress())) {
      showToast('success', 'Progress has been reset');
    }
  }

  return (
    <>
      <LinkCard
        icon="delete-outline"
        accent="red"
        title="Reset progress"
        caption="A fresh start for the next learner"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="delete-outline"
          accent="red"
          title="Reset all progress?"
          message="Lessons, badges, scores and history will be deleted for good. Your settings stay."
          onDismiss={closeDialog}
        >
          <Button label="Reset" variant="danger" onPress={confirmReset} />
          <Button label="Cancel" variant="tinted" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
