import { useFocusEffect } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { LeaveGuard } from '@/components/leave-guard';
import { goBack } from '@/components/navigation';
import { PageBody, PageFrame } from '@/components/page';
import { useAnnounced } from '@/design-system/announce';
import { Button } from '@/design-system/button';
import { layout } from '@/design-system/layout';
import { absorbRepeatTap } from '@/design-system/tap-shield';
import { Alert, Heading, Text } from '@/design-system/text';
import { color } from '@/design-system/tokens';
import type { RotationPlan } from '@/domain/records';
import { presentRotation } from '@/domain/rotation-history';
import { useToday } from '@/store/clock';
import { currentRecords } from '@/store/records';

import { CrewStep } from './crew-step';
import { hasInput, newDraft, type Draft } from './draft';
import { ownCycleProblem, startOutcome } from './draft-checks';
import { OwnCycleStep } from './own-cycle-step';
import { savePlan } from './save-plan';
import { StartStep } from './start-step';
import { StepProgress } from './step-progress';
import { TemplateStep } from './template-step';

const PAGES = {
  template: { step: 1, question: 'Which rotation do you work?' },
  ownCycle: { step: 1, question: 'What is your cycle?' },
  start: { step: 2, question: 'When does it start?' },
  crew: { step: 3, question: 'Which row is yours?' },
} as const;
type Page = keyof typeof PAGES;

export function SetupWizard(): ReactNode {
  const today = useToday();
  const [firstDraft] = useState(() => newDraft(today, presentRotation(currentRecords().rotation, today)));
  const [draft, setDraft] = useState(firstDraft);
  const [page, setPage] = useState<Page>('template');
  const [wasRefused, setRefused] = useState(false);
  const isSaving = useRef(false);
  const isDone = useRef(false);

  const isOwn = draft.templateId === 'custom';
  const outcome = page === 'start' || page === 'crew' ? startOutcome(draft) : undefined;
  const problem = page === 'ownCycle' ? ownCycleProblem(draft) : outcome?.problem;
  const better = outcome && 'better' in outcome ? outcome.better : undefined;
  const previous = (
    {
      template: undefined,
      ownCycle: 'template',
      start: isOwn ? 'ownCycle' : 'template',
      crew: 'start',
    } as const
  )[page];
  const question = page === 'crew' && isOwn ? 'Are these your days?' : PAGES[page].question;
  const announced = useAnnounced(question);

  const change = (edit: Partial<Draft>): void => setDraft((before) => ({ ...before, ...edit }));
  // A crew's index means something else on another template.
  const chooseTemplate = (templateId: Draft['templateId']): void =>
    change({ templateId, ...(templateId !== draft.templateId && { crewIndex: undefined }) });
  const show = (next: Page): void => {
    absorbRepeatTap();
    setRefused(false);
    setPage(next);
  };

  const stepBack = previous && (() => show(previous));
  const isChange = !!draft.present;

  // At first launch no screen lies beneath, so Android's Back would close the app past the guard.
  useFocusEffect(() => {
    if (Platform.OS !== 'android' || !stepBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => subscription.remove();
  });

  async function finish(plan: RotationPlan): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    isDone.current = await savePlan(draft, plan);
    isSaving.current = isDone.current;
    // At first launch the saved rotation itself opens the calendar.
    if (isDone.current && isChange) goBack();
  }

  const bar = (previous || isChange) && (
    <>
      {wasRefused && !!problem && <Alert kind="caption" centered tint={color.danger} message={problem} />}
      {wasRefused && better && (
        <Button compact label={`Switch to ${better.name}`} onPress={() => chooseTemplate(better.id)} />
      )}
      <View style={layout.wrap}>
        <Button label={previous ? 'Back' : 'Cancel'} style={{ flexGrow: 1 }} onPress={stepBack ?? goBack} />
        {(page === 'ownCycle' || page === 'start') && (
          <Button
            tone="primary"
            label="Continue"
            style={{ flexGrow: 3 }}
            onPress={() => (problem ? setRefused(true) : show(page === 'start' ? 'crew' : 'start'))}
          />
        )}
      </View>
    </>
  );
  return (
    <PageFrame bar={bar}>
      {isChange && (
        <LeaveGuard hasUnsavedInput={hasInput(draft, firstDraft)} stepBack={stepBack} isDone={isDone} />
      )}
      <View {...announced}>
        <StepProgress step={PAGES[page].step} />
      </View>
      <PageBody key={page}>
        <Heading level={1} kind="title" centered>
          {question}
        </Heading>
        {page === 'template' && (
          <TemplateStep
            chosen={draft.templateId}
            onChoose={(id) => {
              chooseTemplate(id);
              show(id === 'custom' ? 'ownCycle' : 'start');
            }}
          />
        )}
        {page === 'ownCycle' && <OwnCycleStep draft={draft} change={change} />}
        {page === 'start' && <StartStep draft={draft} change={change} />}
        {page === 'crew' && outcome && outcome.problem === undefined && (
          <>
            <Text centered tint={color.secondary}>
              {isOwn
                ? 'Tap the row to save it.'
                : 'Go by the dates. Your department may letter its crews another way.'}
            </Text>
            <CrewStep draft={draft} {...outcome} onChoose={finish} />
          </>
        )}
      </PageBody>
    </PageFrame>
  );
}
