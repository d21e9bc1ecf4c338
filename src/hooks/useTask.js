import { useState } from 'react';
import { useFeedback } from './useFeedback';

/** Returns `[startTask, isRunning]`. An error of `task` is reported to the user. */
export function useTask(task) {
  const { runTask } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);

  async function startTask() {
    setIsRunning(true);
    await runTask(task);
    setIsRunning(false);
  }

  return [startTask, isRunning];
}
