import { join } from 'node:path';
import { ROOT } from '../support/project.js';

/** Real feeds and pages belong to their authors, so they are kept outside the repository. */
export const CORPUS = process.env.CORPUS ?? join(ROOT, '..', 'shared', 'corpus');
