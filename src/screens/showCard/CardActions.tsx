import Copy from 'lucide-react-native/icons/copy';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useCopyText } from '../../hooks/useCopyText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSpeakMandarin } from '../../hooks/useSpeakMandarin';

export function CardActions({ chineseText, onRotate }: { chineseText: string; onRotate: () => void }) {
  const copyText = useCopyText();
  const speakMandarin = useSpeakMandarin();
  const buttonProps = { tone: 'muted', isLabelVisible: !useIsShortWindow() } as const;
  return (
    <Row justify="space-evenly">
      <IconButton {...buttonProps} icon={Copy} label="Copy" onPress={() => copyText(chineseText)} />
      <IconButton {...buttonProps} icon={Volume2} label="Speak" onPress={() => speakMandarin(chineseText)} />
      <IconButton {...buttonProps} icon={RotateCwSquare} label="Rotate" onPress={onRotate} />
    </Row>
  );
}
