import type { SessionOptions } from '../contracts/session';
import { DEFAULT_FIELD_SETUP_ID } from '../scoring/fieldSetups';

export const DEFAULT_SESSION_OPTIONS: SessionOptions = {
  name: '',
  fieldSetupId: DEFAULT_FIELD_SETUP_ID,
  scoringOn: true,
  videoOn: false,
  sharedLive: false,
  chase: null,
  drill: null,
};
