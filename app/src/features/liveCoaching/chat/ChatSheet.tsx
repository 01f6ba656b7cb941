import type { Message } from '@cricket/core/contracts/live';
import type { Shot } from '@cricket/core/contracts/shot';
import { useState, type ReactNode } from 'react';
import { Sheet } from '../../../ui/Sheet';
import { CUE_TITLE, CueComparison } from '../../insights/CueSheet';

interface ChatSheetProps {
  title: string;
  shots: Shot[];
  onClose: () => void;
  children: (openCue: (message: Message) => void) => ReactNode;
}

/** Shows a cue in place of the messages, because iOS can leave a modal on screen that unmounts with a nested one. */
export function ChatSheet({ shots, children, ...sheetProps }: ChatSheetProps): ReactNode {
  const [cue, setCue] = useState<Message | null>(null);
  if (!cue)
    return (
      <Sheet {...sheetProps} isScrollable={false}>
        {children(setCue)}
      </Sheet>
    );
  return (
    <Sheet title={CUE_TITLE} onClose={() => setCue(null)}>
      <CueComparison text={cue.text} sentAt={cue.sentAt} shots={shots} />
    </Sheet>
  );
}
