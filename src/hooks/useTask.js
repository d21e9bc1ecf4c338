import { useRef, useState } from 'react';
import { useFeedback } from './useFeedback';

/** Returns `[startTask, isRunning]`. An error of `task` is reported to the user. */
export function useTask(task) {
  const { runTask } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // The second press of a double tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function startTask() {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    await runTask(task);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return [startTask, isRunning];
}
