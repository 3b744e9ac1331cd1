import type { AppleCredential } from '@lca/contract/apple-sign-in';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../ui/theme';
import { hasErrorCode } from '../error-code';
import type { AppleSignInButtonProps } from './types';

async function requestCredential(): Promise<AppleCredential> {
  const nonce = randomUUID();
  const { identityToken, authorizationCode } = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.EMAIL],
    // Expo passes this value to Apple as it is. Hashing it keeps the raw nonce out of the token.
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
  });
  if (!identityToken || !authorizationCode)
    throw new Error('signInAsync returned no identityToken or authorizationCode');
  return { identityToken, authorizationCode, nonce };
}

export function AppleSignInButton({ onCredential, onError }: AppleSignInButtonProps): ReactNode {
  function signIn(): void {
    requestCredential().then(onCredential, (error: unknown) => {
      if (!hasErrorCode(error, 'ERR_REQUEST_CANCELED')) onError(error);
    });
  }
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={RADIUS}
      style={styles.button}
      onPress={signIn}
    />
  );
}

const styles = StyleSheet.create({ button: { width: '100%', height: 52 } });
