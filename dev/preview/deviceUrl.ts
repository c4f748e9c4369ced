/** `extreme-demo` has long names and six-figure amounts. */
export type DeviceSetup = 'empty' | 'demo' | 'extreme-demo' | 'lost-key';

interface DeviceUrlOptions {
  deviceName: string;
  isFramed: boolean;
  setup?: DeviceSetup;
}

export function getDeviceUrl({
  deviceName,
  isFramed,
  setup,
}: DeviceUrlOptions): string {
  const parameters = new URLSearchParams({
    device: deviceName,
    ...(isFramed && { framed: 'true' }),
    ...(setup && { setup }),
  });
  return `/device.html?${parameters.toString()}`;
}
