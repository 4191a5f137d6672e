import { router } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';

import { CategoryPlansCard } from '@/components/plans/CategoryPlansCard';
import { RestoreStartersSheet } from '@/components/plans/RestoreStartersSheet';
import { PlusOffer } from '@/components/subscription/PlusOffer';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { groupCategories, listRestorableStarters } from '@/domain/plan';
import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useReload } from '@/hooks/useReload';
import { selectAnswers } from '@/stores/profileStore';

export default function PlansScreen(): ReactElement {
  const { plans, loadPlans } = useAppStore('plan', (state) => state);
  const triggers = useAppStore('profile', (state) => selectAnswers(state).triggers);
  const canEdit = useAccess('editPlans');
  const [isRestoring, setIsRestoring] = useState(false);
  useReload(loadPlans);

  return (
    <Screen
      header={<Header title="Plans" />}
      footer={
        canEdit ? (
          <Button label="Write a plan" icon="add" onPress={() => router.navigate('/plans/new')} />
        ) : null
      }
    >
      <ResourceView resource={plans} onRetry={loadPlans}>
        {(allPlans) => (
          <>
            <AppText isMuted>Decide on a calm day. SOS brings it up later.</AppText>
            {groupCategories(triggers).map(({ title, categories }) => (
              <Fragment key={title}>
                <SectionHeading title={title} />
                {categories.map((category) => (
                  <CategoryPlansCard
                    key={category}
                    category={category}
                    plans={allPlans.filter((plan) => plan.triggerCategory === category)}
                  />
                ))}
              </Fragment>
            ))}
            {listRestorableStarters(allPlans).length > 0 ? (
              <Button
                label="Restore starter plans"
                icon="refresh"
                variant="link"
                onPress={() => setIsRestoring(true)}
              />
            ) : null}
            {canEdit ? null : <PlusOffer name="plans" />}
          </>
        )}
      </ResourceView>
      {isRestoring ? <RestoreStartersSheet onClose={() => setIsRestoring(false)} /> : null}
    </Screen>
  );
}
