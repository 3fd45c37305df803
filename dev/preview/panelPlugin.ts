import type { Plugin } from 'vite';

/** What a button asks the preview's phone to do once its action has run. */
export interface PanelResult {
  /** Restarts the app, signed in with this token. */
  token?: string;
  networkEvent?: 'online' | 'offline';
}

export interface PanelGroup {
  title: string;
  actions: { label: string; run(): Promise<PanelResult> }[];
}

/** Serves the buttons beside the preview: `GET /panel` lists them and `POST /panel/<group>/<action>` runs one. */
export function createPanelPlugin(groups: PanelGroup[]): Plugin {
  return {
    name: 'panel',
    configureServer(server) {
      server.middlewares.use('/panel/', (request, response, next) => {
        const [, groupIndex, actionIndex] = (request.url ?? '')
          .split('/')
          .map(Number);
        const action = groups[groupIndex ?? -1]?.actions[actionIndex ?? -1];
        const result =
          request.method === 'POST' && action
            ? action.run()
            : Promise.resolve(groups);
        result.then(body => response.end(JSON.stringify(body)), next);
      });
    },
  };
}
