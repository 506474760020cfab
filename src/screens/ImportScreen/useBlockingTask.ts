import {useRef, useState} from 'react';

/** Long enough for the progress view to mount before the task blocks the JavaScript thread. */
const RENDER_DELAY_MS = 50;

/** Runs one task at a time, ignoring a call made while another is pending. */
export function useBlockingTask() {
  const [progressTitle, setProgressTitle] = useState<string | null>(null);
  const isRunningRef = useRef(false);

  /** Pass a null `title` for a task too short to show progress. */
  async function runTask(
    title: string | null,
    task: () => void | Promise<void>,
  ) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      if (title !== null) {
        setProgressTitle(title);
        await new Promise<void>(resolve =>
          setTimeout(resolve, RENDER_DELAY_MS),
        );
      }
      await task();
    } finally {
      isRunningRef.current = false;
      setProgressTitle(null);
    }
  }

  return {progressTitle, runTask};
}
