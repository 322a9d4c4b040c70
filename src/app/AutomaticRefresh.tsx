import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useStores } from '../hooks/useStores';

/** Refreshes online data on open, on foreground, on reconnection and on a change of city. The stores limit the rate. */
export const AutomaticRefresh = observer(function AutomaticRefresh() {
  const { contentUpdateStore, deviceStore, liveInfoStore, tripStore } = useStores();
  const canRefresh = tripStore.isOnboarded && deviceStore.isForeground && deviceStore.isOnline;
  const { cityId } = tripStore.trip;
  useEffect(() => {
    if (canRefresh) {
      void liveInfoStore.refreshIfDue();
      void contentUpdateStore.checkIfDue();
    }
  }, [canRefresh, cityId, contentUpdateStore, liveInfoStore]);
  return null;
});
