import type { TestUser } from './test-user';

export async function makeFriends(_requester: TestUser, _recipient: TestUser): Promise<void> {}
