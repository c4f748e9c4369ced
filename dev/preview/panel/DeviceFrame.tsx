import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { BrowserDevice } from '../../browser/createBrowserDevice';
import { getDeviceUrl, type DeviceSetup } from '../deviceUrl';
import { StandInControls } from './StandInControls';

interface Props {
  deviceName: string;
  children?: ReactNode;
}

const FRAMED_QUERY = '(width >= 700px)';

export function DeviceFrame({ deviceName, children }: Props) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<BrowserDevice>();
  const [isFramed] = useState(() => matchMedia(FRAMED_QUERY).matches);

  useEffect(() => {
    const readDevice = () =>
      setDevice(frameRef.current?.contentWindow?.previewDevice);
    addEventListener('message', readDevice);
    return () => removeEventListener('message', readDevice);
  }, []);

  function restartDevice(setup?: DeviceSetup) {
    frameRef.current?.contentWindow?.location.replace(
      getDeviceUrl({ deviceName, isFramed, setup }),
    );
  }

  return (
    <>
      <div className="phone">
        <iframe
          ref={frameRef}
          title={`Belegklar on the ${deviceName} device`}
          src={getDeviceUrl({ deviceName, isFramed })}
        />
      </div>
      <aside
        className="panel"
        aria-label={`Controls of the ${deviceName} device`}
      >
        <h2>Device</h2>
        <button onClick={() => restartDevice('demo')}>
          Load demo household
        </button>
        <button onClick={() => restartDevice('empty')}>Reset</button>
        <button onClick={() => restartDevice()}>Restart app</button>
        <button onClick={() => restartDevice('lost-key')}>
          Delete database key
        </button>
        {children}
        {device && <StandInControls device={device} />}
      </aside>
    </>
  );
}
