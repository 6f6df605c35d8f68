// A process that starts a migration, says so, and never finishes it.
import mongoose from 'mongoose';
import { migrate } from '../../Migrations/migrate.js';

await mongoose.connect(process.argv[2]);
const steps = [
  (db) => db.collection('steps').insertOne({ by: 'killed' }),
  () => new Promise(() => process.send('half-way')),
];
await migrate({ migrations: [steps], leaseMs: 1000 });
