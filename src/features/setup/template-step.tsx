import type { ReactNode } from 'react';

import { Button } from '@/design-system/button';
import { ChoiceCard } from '@/design-system/choices';
import { Text } from '@/design-system/text';
import { TEMPLATE_IDS, type RotationPlan } from '@/domain/records';
import { TEMPLATES } from '@/domain/templates';

import { PatternStrip } from './pattern-strip';

type Id = RotationPlan['templateId'];

export function TemplateStep({ chosen, onChoose }: { chosen?: Id; onChoose: (id: Id) => void }): ReactNode {
  return (
    <>
      {TEMPLATE_IDS.map((id) => {
        const { name, cycle } = TEMPLATES[id];
        return (
          <ChoiceCard
            key={id}
            testID={`template-${id}`}
            title={name}
            chosen={id === chosen}
            onPress={() => onChoose(id)}
            aside={
              <Text kind="caption">
                {cycle.length}-day cycle · {cycle.includes('t24') ? 24 : 12} h
              </Text>
            }
          >
            <PatternStrip cycle={cycle} />
          </ChoiceCard>
        );
      })}
      <Button
        label="My rotation isn't listed"
        icon={chosen === 'custom' ? 'check' : undefined}
        onPress={() => onChoose('custom')}
      />
    </>
  );
}
