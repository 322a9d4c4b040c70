import { createContext, useContext } from 'react';

export interface Toast {
  kind: 'success' | 'failure';
  message: string;
}

export const ShowToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useShowToast requires a ToastProvider.');
});

export function useShowToast(): (toast: Toast) => void {
  return useContext(ShowToastContext);
}
