import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Coordinates, Sport } from '@fitness/domain/common';
import { type CompetitionSettings, saveCompetitionEndpoint } from '@fitness/domain/competitions';
import { type EventInput, saveEventEndpoint } from '@fitness/domain/events';
import { reportPresenceEndpoint } from '@fitness/domain/presence';

import { buildCompetitionSettings } from '../../competition-factories';
import { buildEventInput } from '../../event-factories';
import type { ThrowawayStack } from '../../server/throwaway-stack';
import { configureFakes, openApp } from './app';
import { createTestUser, type TestUser } from './users';

/** The tests of a worker share one database, and their markers would form clusters together. */
export async function deleteSharedMarkers({
  context: { database },
}: ThrowawayStack): Promise<void> {
  await database.deleteFrom('events').execute();
  await database.deleteFrom('competitions').execute();
  await database.deleteFrom('presenceTallies').execute();
}

/** Lets `userCount` new users share `cell`. */
export async function sharePresence(
  stack: ThrowawayStack,
  cell: Coordinates,
  userCount: number,
  sport: Sport = 'running',
): Promise<void> {
  for (let userIndex = 0; userIndex < userCount; userIndex += 1) {
    const user = await createTestUser(stack, { shareLocation: true });
    await user.call(reportPresenceEndpoint, { body: { cell, sport } });
  }
}

export function publishEvent(organiser: TestUser, fields: Partial<EventInput> = {}) {
  const body = buildEventInput(new Date(), fields);
  return organiser.call(saveEventEndpoint, { params: { id: randomUUID() }, body });
}

export function publishCompetition(owner: TestUser, fields: Partial<CompetitionSettings>) {
  const settings = buildCompetitionSettings(new Date(), fields);
  const body = { settings, isDraft: false, inviteeIds: [] };
  return owner.call(saveCompetitionEndpoint, { params: { id: randomUUID() }, body });
}

/** Waits until the last map of the page has drawn its tiles. */
export async function waitForMap(page: Page): Promise<void> {
  await page.getByTestId('map-view').last().and(page.locator('[data-idle=true]')).waitFor();
}

/** Opens `route` on a phone that stands in Split and may use its location. */
export async function openWithLocation(page: Page, user: TestUser, route: string): Promise<void> {
  await configureFakes(page, (fakes) => fakes.location.setPermission('granted'));
  await openApp(page, user, route);
}

export async function longPressMap(page: Page, position: { x: number; y: number }): Promise<void> {
  await page.mouse.move(position.x, position.y);
  await page.mouse.down();
  await page.getByRole('heading', { name: 'New bookmark' }).waitFor();
  await page.mouse.up();
}
