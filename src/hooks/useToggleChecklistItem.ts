import { useServices } from './useServices';
import { useStores } from './useStores';
import { useWrite } from './useWrite';

export function useToggleChecklistItem(itemId: string): () => void {
  const { haptics } = useServices();
  const { checklistStore } = useStores();
  return useWrite(() => {
    haptics.playEffect('tick');
    return checklistStore.setDone(itemId, !checklistStore.isDone(itemId));
  });
}
