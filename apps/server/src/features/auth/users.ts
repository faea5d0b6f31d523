import { randomInt } from 'node:crypto';

import type { User } from '@fitness/domain/auth';
import { generateFriendCode } from '@fitness/domain/friends';

import type { ServerContext } from '../../context';
import { findUserByEmail, insertUserUnlessTaken } from './repository';

export async function findOrCreateUser(context: ServerContext, email: string): Promise<User> {
  const { database, clock } = context;
  const user =
    (await findUserByEmail(database, email)) ??
    (await insertUserUnlessTaken(database, {
      email,
      friendCode: generateFriendCode(randomInt),
      createdAt: clock.now(),
    }));
  // The insert yields no row if the friend code is taken or a parallel request created the user.
  return user ?? findOrCreateUser(context, email);
}
