import { createStore } from 'zustand/vanilla';
import type { Alert, Alerts } from '../../src/infrastructure/alerts/alerts';
import { pretence } from './device';

const tapped = createStore<string | null>(() => null);

// The system's tray stands beside the phone, where the window has room. Like a real one, it outlives the app.
const hasRoom = matchMedia('(min-width: 1000px)');
const tray = Object.assign(document.createElement('aside'), {
  id: 'tray',
  ariaLabel: 'System notifications',
});
const shown = (): Alert[] => JSON.parse(sessionStorage.tray ?? '[]');
const allBut = (id: string) => shown().filter(alert => alert.id !== id);

function draw(alerts = shown()) {
  sessionStorage.tray = JSON.stringify(alerts);
  tray.replaceChildren(
    ...alerts.map(({ id, title, body, payload }) => {
      const button = document.createElement('button');
      const heading = document.createElement('strong');
      heading.append(title);
      button.append(heading, body);
      button.onclick = () => {
        draw(allBut(id));
        tapped.setState(payload);
      };
      return button;
    }),
  );
  if (hasRoom.matches) {
    document.documentElement.append(tray);
  } else {
    tray.remove();
  }
}
hasRoom.onchange = () => draw();
draw();

export const browserAlerts: Alerts = {
  tapped,
  async requestPermission() {},
  isAllowed: async () => !pretence.has('deny', 'alerts'),
  async show(alert) {
    if (await browserAlerts.isAllowed()) {
      draw([alert, ...allBut(alert.id)]);
    }
  },
  dismiss: async id => draw(allBut(id)),
  dismissAll: async () => draw([]),
};
