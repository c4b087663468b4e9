import {Routes} from '../../../src/navigation/routes';
import {createAccount, mailedCode, newLogin} from '../support/accounts';
import type {Tour} from './tour';

export const signInTour: Tour = {
  async [Routes.ONBOARDING]({page, account, ...tour}) {
    await page.goto('/welcome');
    await tour.inspectScreen('Place the transmitters');
    await tour.press('Skip');
    await account.addExercise('Block starts');
  },

  async [Routes.SIGN_IN]({account, ...tour}) {
    await account.open('Settings');
    await tour.press('Account, Sign in');
    await tour.inspectScreen('Forgot password?');
  },

  async [Routes.RESET](tour) {
    await tour.press('Forgot password?');
    await tour.inspectScreen('Send the code');
  },

  async [Routes.NEW_PASSWORD]({account, ...tour}) {
    await account.submit({'E-mail': newLogin().email});
    await tour.inspectScreen('Check your e-mail');
  },

  async [Routes.SIGN_UP]({page, ...tour}) {
    await page.goto('/sign-up');
    await tour.inspectScreen('Your name');
  },

  async [Routes.VERIFY]({request, account, ...tour}) {
    const {displayName, email, password} = newLogin();
    await account.submit({
      'Your name': displayName,
      'E-mail': email,
      Password: password,
    });
    await tour.inspectScreen('Send a new code');
    await account.submit({Code: await mailedCode(request, email)});
    await tour.inspectOverlay('Bring your data along?');
  },
};

export const accountTour: Tour = {
  async [Routes.INBOX]({request, account, ...tour}) {
    const recipient = await createAccount(request, 'Ruben Halvik');
    await account.signIn(await createAccount(request));
    await account.addExercise('Block starts');
    await account.exercise('Block starts').click();
    await tour.press('Share');
    await tour.inspectOverlay('Share exercise');
    await account.submit({'Their e-mail': recipient.email});
    await account.toast('it is in their inbox').waitFor();
    await tour.press('Back');

    await account.open('Settings');
    await tour.press('Account, Signed in');
    await tour.press('Sign out');
    await account.confirm('Sign out');
    await tour.press('Account, Sign in');
    await account.submit({
      'E-mail': recipient.email,
      Password: recipient.password,
    });
    await account.button('Sync now, Up to date').waitFor();
    await account.open('Library');
    await tour.press(/^Shared inbox/);
    await tour.inspectScreen('Block starts');
    await tour.visitOverlay('Dismiss Block starts', 'Dismiss');
  },

  async [Routes.SYNC]({account, ...tour}) {
    await account.open('Settings');
    await tour.inspectScreen('Signed in');
    await tour.press(/^Sync now,/);
    await account.button('Sync now').waitFor();
    await tour.inspectScreen('Sync now');
    await tour.press('Back');
  },

  async [Routes.ACCOUNT](tour) {
    await tour.press('Account, Signed in');
    await tour.inspectScreen('Download your data');
    await tour.visitOverlay(/^Change name/, 'Change name');
    await tour.visitOverlay(/^Change password/, 'Change password');
    await tour.visitOverlay('Sign out', 'Sign out?');
    await tour.visitOverlay('Delete account', 'Delete your account?');
  },
};
