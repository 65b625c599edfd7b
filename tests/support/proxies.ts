import { openLink } from '@/tests/e2e/support/link';

/** A link to PostgreSQL that a test can break, with the address that leads through it. */
export async function proxyDatabase(databaseUrl) {
  const url = new URL(databaseUrl);
  url.port ||= '5432';
  const folder = url.searchParams.get('host');
  const link = await openLink(url.href, folder ? `${folder}/.s.PGSQL.${url.port}` : undefined);

  url.searchParams.delete('host');
  url.host = new URL(link.url).host;
  return { ...link, url: url.href };
}

export async function proxyNats(natsUrl) {
  const link = await openLink(natsUrl);
  return { ...link, url: link.url.replace('http', 'nats') };
}
