export async function checkHealth({ databaseWatch }) {
  await databaseWatch.ping();
  return { status: 'ok' };
}
