import Head from 'expo-router/head';

export function WindowTitle({ title }: { title: string }) {
  return (
    <Head>
      <title>{`${title} · Trades`}</title>
    </Head>
  );
}
