import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import type { PaymentCode } from '../../../domain/qr/qrCode';
import { useServices } from '../../../hooks/useServices';
import { useShowToast } from '../../../hooks/useShowToast';
import { CopyRow } from './CopyRow';

const CUSTOMER_WARNING = {
  title: 'This code lets someone take money',
  message: 'Anyone who has it can charge its owner. Show it only at a till, and never send it to anyone.',
};
const MERCHANT_WARNING = {
  title: 'This code sends money',
  message:
    'Scan it inside your wallet app, and check the name and the amount before you pay. Personal codes often refuse foreign cards.',
};

export function PaymentResult({ code }: { code: PaymentCode }) {
  const { linkOpener } = useServices();
  const showToast = useShowToast();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const { wallet, openUrl } = code;

  async function openWallet(url: string) {
    if (!(await linkOpener.openUrl(url))) {
      showToast({ kind: 'failure', message: 'The wallet did not open. Scan the code from inside its app.' });
    }
  }

  return (
    <>
      <Notice icon={TriangleAlert} {...(code.isCustomerCode ? CUSTOMER_WARNING : MERCHANT_WARNING)} />
      <RowGroup>
        <ListRow
          title={wallet?.en ?? 'Works with several wallets'}
          subtitle={wallet?.zh}
          action={
            isConfirmed && openUrl !== null ? (
              <Button label="Open" tone="primary" isCompact onPress={() => void openWallet(openUrl)} />
            ) : undefined
          }
        />
        {isConfirmed ? (
          <CopyRow label="Code" value={code.raw} />
        ) : (
          <ListRow title={code.maskedText} trailing={<Icon icon={Lock} color="textSecondary" />} />
        )}
      </RowGroup>
      {isConfirmed ? (
        <DoubleTapGuard />
      ) : (
        <Button
          label={`I understand, show copy${openUrl === null ? '' : ' and open'}`}
          tone="primary"
          onPress={() => setIsConfirmed(true)}
        />
      )}
    </>
  );
}
