import { httpClient } from './httpClient';
import { createSocket } from './socketClient';

export function configureApi(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
  createSocket(apiUrl);
}
