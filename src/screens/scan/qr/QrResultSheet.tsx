import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Link from 'lucide-react-native/icons/link';
import TrainFront from 'lucide-react-native/icons/train-front';
import Type from 'lucide-react-native/icons/type';
import Wallet from 'lucide-react-native/icons/wallet';
import Wifi from 'lucide-react-native/icons/wifi';
import { Button } from '../../../components/Button';
import type { IconComponent } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import { Pager } from '../../../components/Pager';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { QrCode } from '../../../domain/qr/qrCode';
import { usePageIndex } from '../../../hooks/usePageIndex';
import type { Tone } from '../../../theme/tones';
import { CopyRow } from './CopyRow';
import { LinkResult } from './LinkResult';
import { PaymentResult } from './PaymentResult';
import { ScreenshotRoute } from './ScreenshotRoute';

const HEADERS: Record<QrCode['kind'], { title: string; icon: IconComponent; tone: Tone }> = {
  payment: { title: 'Payment code', icon: Wallet, tone: 'warning' },
  transit: { title: 'Transit code', icon: TrainFront, tone: 'primary' },
  url: { title: 'Menu or web link', icon: Link, tone: 'primary' },
  wifi: { title: 'Wi-Fi network', icon: Wifi, tone: 'primary' },
  text: { title: 'Text', icon: Type, tone: 'neutral' },
  unknown: { title: 'Unknown code', icon: CircleQuestionMark, tone: 'neutral' },
};

interface QrResultSheetProps {
  codes: readonly QrCode[];
  onScanMenu: () => void;
  onClose: () => void;
}

export function QrResultSheet({ codes, onScanMenu, onClose }: QrResultSheetProps) {
  const [index, stepIndex] = usePageIndex(0, codes.length);
  const code = codes[index];
  if (!code) {
    return null;
  }

  const { title, icon, tone } = HEADERS[code.kind];
  return (
    <Sheet title={title} leading={<IconTile icon={icon} tone={tone} size={44} />} onClose={onClose}>
      <Pager index={index} count={codes.length} onStep={stepIndex} />
      <QrResult key={index} code={code} onScanMenu={onScanMenu} />
      <Button label="Scan another code" onPress={onClose} />
    </Sheet>
  );
}

function QrResult({ code, onScanMenu }: { code: QrCode; onScanMenu: () => void }) {
  switch (code.kind) {
    case 'payment':
      return <PaymentResult code={code} />;
    case 'transit':
      return (
        <>
          <Text color="textSecondary">
            This is for a metro, bus or rail service. To ride, open Transport in Alipay and show its code at the gate.
          </Text>
          <LinkResult host={code.host} url={code.openUrl} />
        </>
      );
    case 'url':
      return (
        <>
          {(code.isTableOrdering || code.requiredApp !== null) && (
            <>
              <Text color="textSecondary">{`This kind of link usually works only inside ${code.requiredApp ?? 'WeChat or Alipay'}. To read its menu:`}</Text>
              <ScreenshotRoute appName={code.requiredApp ?? 'WeChat'} onScanMenu={onScanMenu} />
            </>
          )}
          {!code.isSecure && <Notice message="This link is not encrypted. Do not enter a password or card number." />}
          <LinkResult host={code.host} url={code.openUrl} />
        </>
      );
    case 'wifi':
      return (
        <>
          <RowGroup>
            <CopyRow label="Network name" value={code.networkName} />
            {code.password !== null && <CopyRow label="Password" value={code.password} />}
          </RowGroup>
          <Text color="textSecondary">
            {code.password === null
              ? 'This network has no password.'
              : 'Copy the password, then join the network in your phone’s Settings.'}
          </Text>
        </>
      );
    case 'text':
      return <RawText text={code.raw} />;
    case 'unknown':
      return (
        <>
          <Text color="textSecondary">
            This code holds nothing readable. It may be meant for one app or a ticket gate. If it is a menu:
          </Text>
          <ScreenshotRoute appName="WeChat" onScanMenu={onScanMenu} />
        </>
      );
  }
}

function RawText({ text }: { text: string }) {
  return (
    <RowGroup>
      <CopyRow label="Content" value={text} />
    </RowGroup>
  );
}
