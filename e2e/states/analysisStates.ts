import {GENERATED_ROW, SAMPLE_ROW, type AppState, type Texts} from './types';

export function listPlaybackStates({
  analysis,
  callForm,
  common,
}: Texts): AppState[] {
  const openSteps = [common.menu, analysis.open];
  const sampleSteps = [SAMPLE_ROW, ...openSteps];
  return [
    {name: 'analysis', steps: sampleSteps, primaryAction: analysis.continue},
    {
      name: 'analysis-playing',
      steps: [
        ...sampleSteps,
        analysis.next,
        analysis.play,
        page => page.waitForTimeout(900),
      ],
    },
    {
      name: 'analysis-no-calls',
      steps: [/^Opening end/, ...openSteps],
      primaryAction: analysis.continue,
    },
    {
      name: 'analysis-no-target',
      steps: [...sampleSteps, analysis.next, analysis.next, analysis.next],
      primaryAction: callForm.setTarget,
    },
    {
      name: 'analysis-violation',
      steps: [/^Too early to peel/, ...openSteps],
      primaryAction: analysis.play,
    },
    {
      name: 'analysis-unreachable',
      steps: [/^Too early to peel/, ...openSteps, analysis.next],
    },
    {
      name: 'analysis-end-complete',
      steps: [/^Take one or blank/, ...openSteps, analysis.next],
      primaryAction: analysis.play,
    },
    {
      name: 'analysis-longest',
      query: 'sample=10',
      steps: [GENERATED_ROW, ...openSteps, analysis.next],
      primaryAction: analysis.play,
    },
  ];
}
