import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';

export function DeleteButton({
  isDisabled,
  onConfirm,
}: {
  isDisabled: boolean;
  onConfirm(): void;
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <Button
        variant="danger"
        label="Delete"
        icon="trash"
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this entry?"
          message="This cannot be undone."
          onCancel={closeDialog}>
          <Button
            variant="danger"
            label="Delete entry"
            onPress={() => {
              closeDialog();
              onConfirm();
            }}
          />
          <Button label="Cancel" onPress={closeDialog} />
        </ConfirmDialog>
      )}
    </>
  );
}
