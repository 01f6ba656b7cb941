import { MIN_PASSWORD_LENGTH } from '@cricket/core/contracts/auth';
import type { BattingHand, Role } from '@cricket/core/contracts/user';
import type { SegmentOption } from '../../ui/SegmentedControl';
import type { TextFieldProps } from '../../ui/TextField';

export const NAME_FIELD_PROPS = {
  label: 'Name',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies TextFieldProps;

export const EMAIL_FIELD_PROPS = {
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS saves and fills a password together with the field of this type.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  placeholder: `At least ${MIN_PASSWORD_LENGTH} characters`,
  isPassword: true,
  autoComplete: 'new-password',
} satisfies Partial<TextFieldProps>;

/** For a field whose return key moves to the next field. */
export const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;

export const ROLE_OPTIONS: SegmentOption<Role>[] = [
  { value: 'player', title: 'Player' },
  { value: 'coach', title: 'Coach' },
];

export const BATTING_HAND_OPTIONS: SegmentOption<BattingHand>[] = [
  { value: 'right', title: 'Right-handed' },
  { value: 'left', title: 'Left-handed' },
];
