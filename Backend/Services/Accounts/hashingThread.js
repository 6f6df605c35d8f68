import bcrypt from 'bcryptjs';
import { lowerThreadPriority } from '../../utils/work/lowPriority.js';
import { serveThread } from '../../utils/work/threads.js';

lowerThreadPriority();
serveThread({ hash: bcrypt.hashSync, compare: bcrypt.compareSync });
