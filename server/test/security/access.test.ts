import { expect, test } from 'vitest';
import { createTestApp } from '../support/app.js';
import { ACCESS_RULES, ACTOR_NAMES, getAllowedActors, type ActorName } from './access-rules.js';
import { buildRequest, listOperations } from './operations.js';
import { createMinimalInput, createScenario } from './scenario.js';

const app = await createTestApp();
const operations = listOperations(app);

/** A conflict or a refused file counts as allowed: the request passed the access checks. */
function classifyStatus(statusCode: number) {
  if (statusCode === 401) return 'unauthenticated';
  if (statusCode === 403 || statusCode === 404) return 'denied';
  return statusCode < 500 ? 'allowed' : 'failed';
}

function getExpectedOutcome(actorName: ActorName, allowedActors: ActorName[]) {
  if (allowedActors.includes(actorName)) return 'allowed';
  return actorName === 'anonymous' ? 'unauthenticated' : 'denied';
}

test('every route has exactly one access rule', () => {
  const declaredRoutes = ACCESS_RULES.flatMap(({ routes }) => routes);

  expect(operations.map(({ route }) => route).sort()).toEqual(declaredRoutes.sort());
});

for (const operation of operations) {
  test(`${operation.route} admits only the actors of its rule`, async () => {
    const allowedActors = getAllowedActors(operation.route);
    const scenario = await createScenario(app, operation);
    const input = createMinimalInput(operation, scenario);
    // Refused actors go first: after an allowed DELETE, a 404 would prove nothing.
    const refusedActors = ACTOR_NAMES.filter((name) => !allowedActors.includes(name));

    const outcomes: Record<string, string> = {};
    for (const name of [...refusedActors, ...allowedActors]) {
      const response = await app.inject(
        buildRequest(operation, input, scenario.actors[name]?.headers),
      );
      outcomes[name] = classifyStatus(response.statusCode);
    }

    expect(outcomes).toEqual(
      Object.fromEntries(
        ACTOR_NAMES.map((name) => [name, getExpectedOutcome(name, allowedActors)]),
      ),
    );
  });
}
