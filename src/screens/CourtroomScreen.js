import RoundPlayer from '../components/courtroom/RoundPlayer';
import { useAppStore } from '../hooks/useAppStore';
import { useRoundExit } from '../hooks/useRoundExit';

const CourtroomScreen = () => {
  const round = useAppStore((state) => state.playerRound);
  const player = useAppStore((state) => state.player);
  const leaveRound = useRoundExit(round, player);
  return player && <RoundPlayer round={round} player={player} onLeave={leaveRound} />;
};

export default CourtroomScreen;
