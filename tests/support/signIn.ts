import { Client, PASSWORD } from '../../demo/client';

/** For a test that moves the clock past an access token's life. */
export const signInAgain = async (user) =>
  new Client(
    user.address,
    await user.call('POST', '/auth/login', { email: user.session.user.email, password: PASSWORD }),
  );
