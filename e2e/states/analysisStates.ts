import {throttleCpu} from '../support';
import {
  GENERATED_ROW,
  SAMPLE_ROW,
  selectTab,
  waitForText,
  type AppState,
  type Texts,
} from './types';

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

export function listEstimateStates({
  analysis,
  common,
  ideas,
  misses,
  skill,
  win,
}: Texts): AppState[] {
  const openSteps = [common.menu, analysis.open];
  const sampleSteps = [SAMPLE_ROW, ...openSteps];
  const missesTab = selectTab(analysis.tab.misses);
  const ideasTab = selectTab(analysis.tab.suggestions);
  const insertIdea = ideas.insert.replace('%{letter}', 'A');
  const useMiss = new RegExp(misses.use.replace(/\s*%\{name\}\s*/, '.+'));
  return [
    {
      name: 'analysis-win-chance',
      steps: [...sampleSteps, waitForText(win.result.giveUpSteal)],
    },
    {
      name: 'analysis-no-hammer',
      steps: [
        /^Opening end/,
        ...openSteps,
        selectTab(analysis.tab.outcomes),
        waitForText(win.askHammer),
      ],
      primaryAction: analysis.continue,
    },
    {
      name: 'analysis-misses',
      steps: [...sampleSteps, missesTab],
      primaryAction: useMiss,
    },
    {
      name: 'analysis-replace-miss',
      steps: [...sampleSteps, missesTab, useMiss],
      primaryAction: misses.replace,
    },
    {
      name: 'analysis-computing',
      steps: [...sampleSteps, page => throttleCpu(page, 12), ideasTab],
    },
    {
      name: 'analysis-ideas',
      steps: [/^Two with hammer \(alt\)/, ...openSteps, ideasTab],
      primaryAction: insertIdea,
    },
    {
      name: 'analysis-last-stone',
      steps: [/^Take one or blank/, ...openSteps, ideasTab],
      primaryAction: insertIdea,
    },
    {
      name: 'analysis-no-ideas',
      query: 'sample=10',
      steps: [GENERATED_ROW, ...openSteps, ideasTab],
    },
    {
      name: 'analysis-skill',
      steps: [...sampleSteps, skill.title],
      primaryAction: common.close,
    },
  ];
}
