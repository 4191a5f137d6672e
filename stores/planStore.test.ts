import { DAY_MS } from '@/constants/time';
import { STARTER_PLANS } from '@/content/starterPlans';
import { getSosPlan, listPlans } from '@/services/database/planRepository';
import { createTestEnvironment } from '@/tests/support/testEnvironment';

import { createPlanStore } from './planStore';

const STARTER = STARTER_PLANS.tone;

async function createFixture() {
  const { services, database, fakes } = await createTestEnvironment();
  return {
    ...createPlanStore({ ...services, database }).getState(),
    clock: fakes.clock,
    buildCustomPlan: (steps) => ({
      ...STARTER,
      id: services.generateId(),
      isStarter: false,
      steps,
    }),
    getSosSteps: async () =>
      (await database.read((connection) => getSosPlan(connection, 'tone'))).steps,
    listCategoryPlans: async () =>
      (await database.read(listPlans)).filter((plan) => plan.triggerCategory === 'tone'),
  };
}

describe('the plan in SOS', () => {
  it('is the most recently saved one', async () => {
    const { savePlan, buildCustomPlan, getSosSteps } = await createFixture();
    await savePlan(buildCustomPlan(['First']));

    await savePlan(buildCustomPlan(['Second']));

    expect(await getSosSteps()).toEqual(['Second']);
  });

  it('is the most recently saved one after the clock moves backward', async () => {
    const { savePlan, buildCustomPlan, getSosSteps, clock } = await createFixture();
    await savePlan(buildCustomPlan(['First']));
    clock.advanceBy(-DAY_MS);

    await savePlan(buildCustomPlan(['Second']));

    expect(await getSosSteps()).toEqual(['Second']);
  });

  it('is the bundled starter when the category has no plan', async () => {
    const { deletePlan, getSosSteps } = await createFixture();

    await deletePlan(STARTER.id);

    expect(await getSosSteps()).toEqual(STARTER.steps);
  });
});

describe('restoreStarters', () => {
  it('inserts a deleted starter', async () => {
    const { deletePlan, restoreStarters, listCategoryPlans } = await createFixture();
    await deletePlan(STARTER.id);

    await restoreStarters();

    expect(await listCategoryPlans()).toEqual([STARTER]);
  });

  it('keeps an edited starter as a custom plan ahead of the original', async () => {
    const { savePlan, restoreStarters, listCategoryPlans } = await createFixture();
    await savePlan({ ...STARTER, steps: ['My own step'] });

    await restoreStarters();

    expect(await listCategoryPlans()).toMatchObject([
      { steps: ['My own step'], isStarter: false },
      STARTER,
    ]);
  });

  it('adds nothing on a second call', async () => {
    const { savePlan, restoreStarters, listCategoryPlans } = await createFixture();
    await savePlan({ ...STARTER, steps: ['My own step'] });
    await restoreStarters();

    await restoreStarters();

    expect(await listCategoryPlans()).toHaveLength(2);
  });

  it('keeps an unedited starter that was chosen for SOS in SOS', async () => {
    const { savePlan, buildCustomPlan, restoreStarters, getSosSteps } = await createFixture();
    await savePlan(buildCustomPlan(['Custom']));
    await savePlan(STARTER);

    await restoreStarters();

    expect(await getSosSteps()).toEqual(STARTER.steps);
  });
});
