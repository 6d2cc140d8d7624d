import { loadAuthenticator } from '@ponleu/server/auth/authenticator';
import { createContext } from '@ponleu/server/platform/context';
import { LOGINS, type Login } from '../seed/logins';
import type { DevServices } from '../stand-ins/services';

export interface CurrentLogin extends Login {
  /** The authenticator code that is valid now. Staff only. */
  totp?: string;
}

export function listLogins(services: DevServices): Promise<CurrentLogin[]> {
  const context = createContext(services);
  return Promise.all(
    Object.values(LOGINS).map(async (login) => {
      const user =
        login.role === 'borrower'
          ? undefined
          : await context.stores.users.findUserByPhone(login.phone);
      if (!user) return login;
      const { totp } = await loadAuthenticator(context, user.id);
      return { ...login, totp: totp.generate({ timestamp: context.now.getTime() }) };
    }),
  );
}
