import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { BatIcon } from '../../ui/illustrations/BatIcon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';

const TITLE = 'Can’t see your sensor?';

export function PairingHelp(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="quiet"
        icon={CircleQuestionMark}
        title={TITLE}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          <Column>
            <ListRow
              icon={BatIcon}
              title="Wake it"
              subtitle="Tap the bat on the ground, then hold it next to the phone."
            />
            <ListRow
              icon={BatteryCharging}
              title="Charge it"
              subtitle="A flat sensor can’t be found."
            />
            <ListRow
              icon={Smartphone}
              title="Free it"
              subtitle="A sensor talks to one phone at a time. Close the app on any other."
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
