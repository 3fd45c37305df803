/** Draws the development panel beside the preview's phone. */
import type { PanelGroup, PanelResult } from './panelPlugin';

const phone = document.querySelector('iframe')!;
const panel = document.querySelector('aside')!;

function addHeading(textContent: string): void {
  panel.append(Object.assign(document.createElement('h2'), { textContent }));
}

function addButton(textContent: string, run: () => unknown): void {
  const button = Object.assign(document.createElement('button'), {
    textContent,
  });
  button.onclick = async () => {
    button.disabled = true;
    try {
      await run();
    } finally {
      button.disabled = false;
    }
  };
  panel.append(button);
}

async function runAction(url: string): Promise<void> {
  const result: PanelResult = await (
    await fetch(url, { method: 'POST' })
  ).json();
  if (result.token) {
    phone.src = `./app.html?token=${result.token}`;
  }
  if (result.networkEvent) {
    phone.contentWindow?.dispatchEvent(new Event(result.networkEvent));
  }
}

async function drawPanel(): Promise<void> {
  const groups: PanelGroup[] = await (await fetch('/panel/')).json();
  groups.forEach((group, groupIndex) => {
    addHeading(group.title);
    group.actions.forEach(({ label }, actionIndex) =>
      addButton(label, () => runAction(`/panel/${groupIndex}/${actionIndex}`)),
    );
  });
  addHeading('Phone');
  addButton('Restart the app', () => phone.contentWindow?.location.reload());
  addButton('Send to the background', () =>
    phone.contentWindow?.standIns.setLifecycle('background'),
  );
  addButton('Bring to the foreground', () =>
    phone.contentWindow?.standIns.setLifecycle('active'),
  );
}

void drawPanel();
