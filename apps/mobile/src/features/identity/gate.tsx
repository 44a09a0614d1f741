import { useLingui } from '@lingui/react/macro';
import type { ComponentType, ReactNode } from 'react';
import { useMe } from '~/api/hooks';
import { Button, Empty, Loaded, Screen } from '~/ui';
import { type Need, type NextStep, useNextStep } from './next-step';

export function StepNotice({ step }: { step: NextStep }): ReactNode {
  return (
    <Empty icon={step.icon} title={step.title} text={step.text} testID={`step-${step.name}`}>
      {step.action ? <Button {...step.action} testID="next-step" /> : null}
    </Empty>
  );
}

/** The screen for those who may use it, and their next step for those who may not. */
export function gated(need: Need, Content: ComponentType, options: { tab?: boolean } = {}): ComponentType {
  return function Gated(): ReactNode {
    const { t } = useLingui();
    const [step, me] = [useNextStep(need), useMe()];
    if (!step && me.data) return <Content />;
    return (
      <Screen title={t`Your account`} tab={options.tab}>
        {step ? <StepNotice step={step} /> : <Loaded query={me}>{() => null}</Loaded>}
      </Screen>
    );
  };
}
