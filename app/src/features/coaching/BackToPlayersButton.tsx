import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';

export function BackToPlayersButton(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Button
      variant="secondary"
      title="Back to players"
      onPress={() => navigation.popTo('Home', { screen: 'Coaching' })}
    />
  );
}
