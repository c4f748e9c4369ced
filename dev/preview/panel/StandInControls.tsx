import { useSyncExternalStore } from 'react';
import type { BrowserDevice } from '../../browser/createBrowserDevice';
import { chooseFiles, OPENED_FILE_PREFIX } from '../../browser/fileExchange';
import { createPurchaseId } from '../../standIns/billing';
import type { StandInState } from '../../standIns/controls';

type Choice = {
  [Key in keyof StandInState]: {
    key: Key;
    label: string;
    values: StandInState[Key][];
  };
}[keyof StandInState];

const CHOICES = [
  {
    key: 'connectivity',
    label: 'Connectivity',
    values: ['online', 'offline', 'stalled'],
  },
  {
    key: 'purchaseResult',
    label: 'Purchase',
    values: ['purchased', 'pending', 'cancelled', 'failed'],
  },
  {
    key: 'cameraAccess',
    label: 'Camera',
    values: ['granted', 'camera_denied', 'unavailable'],
  },
  { key: 'scanSource', label: 'Scan source', values: ['sample', 'files'] },
  {
    key: 'notificationPermission',
    label: 'Notifications',
    values: ['undetermined', 'granted', 'denied'],
  },
  {
    key: 'authenticationResult',
    label: 'Unlock',
    values: ['success', 'cancelled', 'failed', 'no_passcode'],
  },
] satisfies Choice[];

export function StandInControls({
  device: { controls, events },
}: {
  device: BrowserDevice;
}) {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);

  async function openPdf() {
    const [file] = await chooseFiles('.pdf');
    if (file) {
      events.openUrl(OPENED_FILE_PREFIX + URL.createObjectURL(file));
    }
  }

  function openLink() {
    const url = prompt('Link to open');
    if (url) {
      events.openUrl(url);
    }
  }

  return (
    <>
      <h2>Stand-ins</h2>
      {CHOICES.map(({ key, label, values }) => (
        <label key={key}>
          {label}
          <select
            value={state[key]}
            onChange={event =>
              controls.updateState({ [key]: event.target.value })
            }
          >
            {values.map(value => (
              <option key={value} value={value}>
                {value.replace('_', ' ')}
              </option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Biometrics enrolled
        <input
          type="checkbox"
          checked={state.hasBiometrics}
          onChange={event =>
            controls.updateState({ hasBiometrics: event.target.checked })
          }
        />
      </label>
      <label>
        Store account owns Premium
        <input
          type="checkbox"
          checked={state.purchaseId !== null}
          onChange={event =>
            controls.updateState({
              purchaseId: event.target.checked ? createPurchaseId() : null,
            })
          }
        />
      </label>

      <h2>System events</h2>
      <button onClick={() => events.suspendApp(61)}>Background for 61 s</button>
      <button onClick={() => void openPdf()}>Open a PDF with Belegklar</button>
      <button onClick={openLink}>Open a link</button>

      <h2>Scheduled notifications ({state.scheduledNotifications.length})</h2>
      <ul>
        {state.scheduledNotifications
          .toSorted((left, right) => left.timestamp - right.timestamp)
          .map(notification => (
            <li key={notification.id}>
              <button onClick={() => events.pressNotification(notification)}>
                {new Date(notification.timestamp).toLocaleString([], {
                  dateStyle: 'medium',
                  timeStyle: 'short',
                })}
                <p>{notification.title}</p>
              </button>
            </li>
          ))}
      </ul>
      {state.sharedText && <h2>Shared text</h2>}
      <p>{state.sharedText}</p>
    </>
  );
}
