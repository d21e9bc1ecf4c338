import { useState } from 'react';
import { Button } from '../controls/Button';
import { Form } from '../controls/Form';
import { Input } from '../controls/Input';
import { Dialog, DialogActions } from './Dialog';

export function TimePickerDialog({ initialTime, onClose }) {
  const [time, setTime] = useState(initialTime);
  return (
    <Dialog iconName="clock-outline" title="Choose a time">
      <Form onSubmit={() => onClose(time)}>
        <Input
          label="Time"
          type="time"
          required
          value={time}
          onChange={setTime}
        />
        <DialogActions onClose={onClose}>
          <Button variant="primary" type="submit">
            OK
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
