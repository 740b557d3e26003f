import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import type { LeaveRequest } from './useLeaveGuard';

export function LeaveDialog({ request }: { request: LeaveRequest }) {
  return (
    <Dialog
      icon="exit-run"
      accent="amber"
      title="Leave this session?"
      message="Your answers so far won’t be saved."
      onDismiss={request.cancel}
    >
      <Button label="Keep going" onPress={request.cancel} />
      <Button label="Leave" variant="tinted" onPress={request.confirm} />
    </Dialog>
  );
}
