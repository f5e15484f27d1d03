import { useState } from 'react';
import { messageOf } from './feedback';

/** For a form's button: `run` does the work, and `error` is the message to show beside the field. */
export function useAction(work) {
  const [state, setState] = useState({ busy: false, error: null });

  async function run(...inputs) {
    setState({ busy: true, error: null });
    try {
      const result = await work(...inputs);
      setState({ busy: false, error: null });
      return result;
    } catch (error) {
      setState({ busy: false, error: messageOf(error) });
      return undefined;
    }
  }

  return { ...state, run, clearError: () => setState((current) => ({ ...current, error: null })) };
}
