import { withAdmin } from '../../Embedded/replicaSet.js';
import { StartupError } from '../startup/StartupError.js';

/** Tries MONGO_URI once, so that a wrong one is a line that names it instead of a later stack. */
export async function requireUsableDatabase(uri) {
  const hello = await withAdmin(uri, (admin) => admin.command({ hello: 1 })).catch((error) => {
    throw new StartupError(`Cannot use the database that MONGO_URI names: ${error.message}`);
  });
  const isShardedCluster = hello.msg === 'isdbgrid';
  if (!hello.setName && !isShardedCluster) {
    throw new StartupError('MONGO_URI must name a replica set: the server uses transactions.');
  }
}
