import { useRef, useState } from 'react';
import { classifyQrCode } from '../../../domain/qr/classifyQrCode';
import type { QrCode } from '../../../domain/qr/qrCode';
import { usePickPhotos } from '../../../hooks/usePickPhotos';
import { useServices } from '../../../hooks/useServices';
import { useShowToast } from '../../../hooks/useShowToast';

/** After a result is closed, the same code is ignored for this long, because it is usually still in view. */
const REPEAT_DELAY_MS = 3000;

type QrScannerState = { status: 'scanning' | 'undecoded' } | { status: 'decoded'; codes: QrCode[] };

/** Results live in this state only, and are never stored. */
export function useQrScanner() {
  const { clock, haptics, qrDecoder } = useServices();
  const pickPhotos = usePickPhotos();
  const showToast = useShowToast();
  const [state, setState] = useState<QrScannerState>({ status: 'scanning' });
  const lastReadRef = useRef({ payload: '', closedAt: -Infinity });

  function showPayloads(payloads: string[]) {
    const paymentsFirst = [...new Set(payloads)]
      .map(classifyQrCode)
      .sort((first, second) => Number(second.kind === 'payment') - Number(first.kind === 'payment'));
    setState(payloads.length > 0 ? { status: 'decoded', codes: paymentsFirst } : { status: 'undecoded' });
  }

  function acceptLivePayload(payload: string) {
    const lastRead = lastReadRef.current;
    const isRepeat = payload === lastRead.payload && clock.getTimestamp() - lastRead.closedAt < REPEAT_DELAY_MS;
    if (state.status === 'scanning' && !isRepeat) {
      lastRead.payload = payload;
      haptics.playEffect('capture');
      showPayloads([payload]);
    }
  }

  async function scanLibraryPhoto() {
    const [photoUri] = await pickPhotos(1);
    if (photoUri !== undefined) {
      await qrDecoder
        .decodeQrCodes(photoUri)
        .then(showPayloads, () =>
          showToast({ kind: 'failure', message: 'That file did not open. Try a screenshot of it.' }),
        );
    }
  }

  return {
    state,
    acceptLivePayload,
    scanLibraryPhoto: () => void scanLibraryPhoto(),
    showHelp: () => setState({ status: 'undecoded' }),
    resumeScanning: () => {
      lastReadRef.current.closedAt = clock.getTimestamp();
      setState({ status: 'scanning' });
    },
  };
}
