import { AwsClient } from 'aws4fetch';

import type { BlobStore } from './BlobStore';

const REQUEST_TIMEOUT_MS = 30_000;

/** Any S3-compatible server. `bucketUrl` is `https://accessKey:secretKey@host/bucket?region=name`. */
export class S3BlobStore implements BlobStore {
  private readonly client: AwsClient;
  private readonly baseUrl: string;

  constructor(bucketUrl: URL) {
    this.baseUrl = `${bucketUrl.origin}${bucketUrl.pathname.replace(/\/$/, '')}`;
    this.client = new AwsClient({
      service: 's3',
      region: bucketUrl.searchParams.get('region') ?? 'us-east-1',
      accessKeyId: decodeURIComponent(bucketUrl.username),
      secretAccessKey: decodeURIComponent(bucketUrl.password),
      retries: 2,
    });
  }

  async put(key: string, bytes: Uint8Array): Promise<void> {
    if (!(await this.sendRequest('PUT', key, bytes)))
      throw new Error('The S3 bucket does not exist');
  }

  get(key: string): Promise<Uint8Array | null> {
    return this.sendRequest('GET', key);
  }

  async delete(key: string): Promise<void> {
    await this.sendRequest('DELETE', key);
  }

  /** Resolves to the response body, or to null on a 404. */
  private async sendRequest(
    method: string,
    key: string,
    body?: Uint8Array,
  ): Promise<Uint8Array | null> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await this.client.fetch(`${this.baseUrl}/${key}`, { method, body, signal });
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`S3 ${method} failed with status ${response.status}`);
    return bytes;
  }
}
