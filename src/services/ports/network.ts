import type {Observable} from '../observable';

export interface Network {
  online: Observable<boolean>;
  /** Calls Lapbeam's server, whose address the adapter knows. `path` starts with a slash. */
  request(path: string, init: RequestInit): Promise<Response>;
}
