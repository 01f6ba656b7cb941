import type { User } from '@cricket/core/contracts/user';
import { createRequiredContext } from '../../ui/createRequiredContext';

/** The signed-in user, with any profile edits made on this phone. */
export const [UserContext, useUser] = createRequiredContext<User>('UserContext');
