import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { RegisterScreen } from '../../screens/auth/RegisterScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { ScreenLoaders } from '../types';

export type AuthParams = {
  SignIn: undefined;
  Register: { email: string } | undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
};

export const AUTH_SCREENS: ScreenLoaders<AuthParams> = {
  SignIn: () => SignInScreen,
  Register: () => RegisterScreen,
  ForgotPassword: () => ForgotPasswordScreen,
  ResetPassword: () => ResetPasswordScreen,
};
