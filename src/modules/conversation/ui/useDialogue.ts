import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import type { Conversation } from '@/modules/course/data/schema';
import { updateAppData } from '@/state/store';

import { createDialogue, takeTurn, type Dialogue, type Turn } from '../logic/dialogue';

interface DialogueController {
  dialogue: Dialogue;
  submitTurn: (turn: Turn) => void;
}

export function useDialogue(conversation: Conversation): DialogueController {
  // A store of its own, so that two taps in one frame each see the result of the tap before.
  const [dialogueStore] = useState(() => createStore(() => createDialogue(conversation)));
  return {
    dialogue: useStore(dialogueStore),
    submitTurn: (turn) =>
      updateAppData((data, now) => {
        const step = takeTurn({ data, dialogue: dialogueStore.getState() }, turn, now);
        dialogueStore.setState(step.dialogue, true);
        return step.data;
      }),
  };
}
