import { useCallback, useEffect, useRef, useState } from 'react';

const IDLE_STATE = { status: 'idle' };

/**
 * Tracks one upload or import at a time, and cancels it when the component unmounts.
 * `transfer` is `{ status: 'idle' }`, `{ status: 'running', progress }`, `{ status: 'complete', result }` or
 * `{ status: 'failed', error }`.
 */
export function useTransfer() {
  const [transfer, setTransfer] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** @param {(options: { signal: AbortSignal, onProgress: Function }) => Promise} runOperation */
  const startTransfer = useCallback(async (runOperation) => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress) =>
      setTransfer((current) => (current.status === 'running' ? { ...current, progress } : current));

    setTransfer({ status: 'running', progress: 0 });
    const finalState = await runOperation({ signal, onProgress }).then(
      (result) => ({ status: 'complete', result }),
      (error) => ({ status: 'failed', error }),
    );
    if (!signal.aborted) setTransfer(finalState);
  }, []);

  function cancelTransfer() {
    controllerRef.current?.abort();
    setTransfer(IDLE_STATE);
  }

  return { transfer, startTransfer, cancelTransfer };
}
