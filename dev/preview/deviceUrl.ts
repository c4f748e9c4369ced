/** `extreme-demo` has long names and six-figure amounts. */
export type DeviceSetup = 'empty' | 'demo' | 'extreme-demo' | 'lost-key';

interface DeviceUrlOptions {
  deviceName: string;
  isFramed: boolean;
  setup?: DeviceSetup;
  fontScale?: number;
}

export function getDeviceUrl({
  deviceName,
  isFramed,
  setup,
  fontScale = 1,
}: DeviceUrlOptions): string {
  const parameters = new URLSearchParams({
    device: deviceName,
    ...(isFramed && { framed: 'true' }),
    ...(setup && { setup }),
    ...(fontScale !== 1 && { fontScale: String(fontScale) }),
  });
  return `/device.html?${parameters.toString()}`;
}
