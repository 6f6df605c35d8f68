import bcrypt from 'bcryptjs';
import { lowerOwnPriority } from '../../utils/work/lowPriority.js';
import { serveThread } from '../../utils/work/threads.js';

lowerOwnPriority();
serveThread({ hash: bcrypt.hashSync, compare: bcrypt.compareSync });
