import { useServices } from './useServices';
import { useShowToast } from './useShowToast';

export function useCopyText(): (text: string) => void {
  const { clipboard } = useServices();
  const showToast = useShowToast();
  return text => {
    clipboard.writeText(text);
    showToast({ kind: 'success', message: 'Copied' });
  };
}
