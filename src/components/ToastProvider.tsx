import { useEffect, useState, type ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ShowToastContext, type Toast } from '../hooks/useShowToast';
import { CurrentToastContext, ToastView } from './ToastView';

const DURATIONS_MS = { success: 2000, failure: 6000 };

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>
        {children}
        <ToastView />
      </CurrentToastContext>
    </ShowToastContext>
  );
}
