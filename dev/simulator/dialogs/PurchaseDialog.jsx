import { useState } from 'react';
import { Button } from '../controls/Button';
import { Select } from '../controls/Select';
import { Dialog, DialogActions } from './Dialog';

const PAYMENT_METHODS_BY_OUTCOME = {
  purchased: 'Test card, always approves',
  pending: 'Test card, stays pending',
  refused: 'Test card, always declines',
};

export function PurchaseDialog({ price, onClose }) {
  const [outcome, setOutcome] = useState('purchased');
  return (
    <Dialog
      iconName="store"
      title="Confirm purchase"
      description={`Thrum Premium, ${price} once. Nothing is charged.`}
    >
      <Select
        label="Payment method"
        value={outcome}
        labelsByValue={PAYMENT_METHODS_BY_OUTCOME}
        onChange={setOutcome}
      />
      <DialogActions onClose={onClose}>
        <Button variant="primary" onClick={() => onClose(outcome)}>
          Pay
        </Button>
      </DialogActions>
    </Dialog>
  );
}
