import { useState } from 'react';

import { RoundIntro } from './RoundIntro';
import { RoundPlayer } from './RoundPlayer';

export function SpeedRoundScreen() {
  const [roundCount, setRoundCount] = useState(0);
  const startRound = () => setRoundCount(roundCount + 1);
  if (roundCount === 0) return <RoundIntro onStart={startRound} />;
  return <RoundPlayer key={roundCount} onRestart={startRound} onCancel={() => setRoundCount(0)} />;
}
