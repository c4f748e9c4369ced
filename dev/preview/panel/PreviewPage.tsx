import { useState } from 'react';
import { DeviceFrame } from './DeviceFrame';

export function PreviewPage() {
  const [hasSecondDevice, setHasSecondDevice] = useState(false);
  return (
    <>
      <DeviceFrame deviceName="first">
        <button onClick={() => setHasSecondDevice(!hasSecondDevice)}>
          {hasSecondDevice ? 'Close' : 'Open'} second device
        </button>
      </DeviceFrame>
      {hasSecondDevice && <DeviceFrame deviceName="second" />}
    </>
  );
}
