import type { NavigationContainerRef } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useStores } from '../hooks/useStores';
import { BadgeCelebration } from '../screens/badges/BadgeCelebration';

/** An unlock waits for one of these screens, so it never covers Emergency, a scan result or a card. */
const CELEBRATION_ROUTE_NAMES = ['Home', 'Journey', 'Checklist'];

interface PendingCelebrationProps {
  navigationRef: NavigationContainerRef<ReactNavigation.RootParamList>;
}

export const PendingCelebration = observer(function PendingCelebration({ navigationRef }: PendingCelebrationProps) {
  const badges = useStores().badgeStore.uncelebratedBadges;
  const [routeName, setRouteName] = useState('');
  useEffect(
    () => navigationRef.addListener('state', () => setRouteName(navigationRef.getCurrentRoute()?.name ?? '')),
    [navigationRef],
  );
  return (
    badges.length > 0 &&
    CELEBRATION_ROUTE_NAMES.includes(routeName) && (
      <BadgeCelebration
        key={badges.map(badge => badge.id).join()}
        badges={badges}
        onOpenBadges={() => navigationRef.navigate('Badges')}
      />
    )
  );
});
