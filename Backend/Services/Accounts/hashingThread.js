import bcrypt from 'bcryptjs';
import { serveThread } from '../../utils/work/threads.js';

serveThread({ hash: bcrypt.hashSync, compare: bcrypt.compareSync });
