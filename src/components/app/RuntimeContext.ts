import type { Runtime } from '@/src/runtime/createRuntime';

import { createRequiredContext } from './createRequiredContext';

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');
