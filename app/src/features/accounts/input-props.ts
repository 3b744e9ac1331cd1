import type { TextFieldProps } from '../../ui/text-field';

export const EMAIL_INPUT: TextFieldProps = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};
export const HANDLE_INPUT: TextFieldProps = {
  label: 'Handle',
  hint: 'Your name in chat and on bids.',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'nickname',
};
export const CODE_INPUT: TextFieldProps = {
  label: '6-digit code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
};
export const NEW_PASSWORD_INPUT: TextFieldProps = {
  label: 'Password',
  hint: 'At least 8 characters.',
  secureTextEntry: true,
  autoComplete: 'new-password',
  autoCapitalize: 'none',
};
