import { type FullConfig, request } from '@playwright/test';

const BUILD_TIMEOUT_MS = 10 * 60 * 1000;

/** Metro builds on the first request, which from a cold cache outlasts a test's timeout. */
export default async function buildBundle(config: FullConfig): Promise<void> {
  const { baseURL } = config.projects[0].use;
  const client = await request.newContext({ baseURL, timeout: BUILD_TIMEOUT_MS });
  const html = await (await client.get('/')).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${baseURL} has no script tag`);

  const response = await client.get(bundlePath);
  if (!response.ok()) throw new Error(`The bundle failed to build: ${await response.text()}`);
  await client.dispose();
}
