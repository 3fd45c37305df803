import { createApiClient, type ApiClient } from '../api/client';
import { Observable } from './observable';

const OFFLINE_CHECK_INTERVAL_MS = 10_000;

/** Decides whether the server is reachable. Only `/health` decides; everything else is a reason to ask it. */
export class Connectivity {
  readonly isReachable = new Observable(true);
  private readonly api: ApiClient;
  private currentCheck: Promise<boolean> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(baseUrl: string) {
    this.api = createApiClient({ baseUrl });
  }

  /** Joins the check in progress, or starts one. */
  checkReachability(): Promise<boolean> {
    return this.currentCheck ?? this.restartCheck();
  }

  /** Supersedes the check in progress, which may hang on a network that is gone. */
  restartCheck(): Promise<boolean> {
    clearTimeout(this.timer);
    const check: Promise<boolean> = this.requestHealth().then(isReachable => {
      if (check === this.currentCheck && !this.isStopped) {
        this.currentCheck = undefined;
        this.setReachable(isReachable);
      }
      return isReachable;
    });
    this.currentCheck = check;
    return check;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private requestHealth(): Promise<boolean> {
    return this.api.GET('/health').then(
      ({ data }) => Boolean(data?.status),
      () => false,
    );
  }

  private setReachable(isReachable: boolean): void {
    if (!isReachable) {
      this.timer = setTimeout(
        () => this.restartCheck(),
        OFFLINE_CHECK_INTERVAL_MS,
      );
    }
    this.isReachable.setValue(isReachable);
  }
}
