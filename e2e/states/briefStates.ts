import {
  GENERATED_ROW,
  SAMPLE_ROW,
  waitForText,
  type AppState,
  type Texts,
} from './types';

export function listBriefStates({brief, editor}: Texts): AppState[] {
  const shareSteps = [SAMPLE_ROW, editor.brief, brief.share];
  return [
    {
      name: 'brief',
      steps: [SAMPLE_ROW, editor.brief],
      primaryAction: brief.share,
    },
    {
      name: 'brief-sparse',
      steps: [/^Opening end/, editor.brief],
      primaryAction: brief.share,
    },
    {
      name: 'brief-longest',
      query: 'sample=10',
      steps: [GENERATED_ROW, editor.brief],
      primaryAction: brief.share,
    },
    {
      name: 'brief-shared',
      steps: [
        ...shareSteps,
        page => page.getByAltText('Shared image').scrollIntoViewIfNeeded(),
      ],
    },
    {name: 'brief-preparing', query: 'sample&slow=capture', steps: shareSteps},
    {
      name: 'brief-image-unavailable',
      query: 'sample&fail=capture',
      steps: [...shareSteps, 'Done'],
    },
    {
      name: 'brief-share-failed',
      query: 'sample&fail=share',
      steps: [...shareSteps, waitForText(brief.shareFailed)],
    },
  ];
}

export function listCompareStates({
  common,
  compare,
  editor,
}: Texts): AppState[] {
  const compareSteps = [common.menu, editor.compare];
  const openButton = new RegExp(`^${compare.open} `);
  return [
    {
      name: 'compare',
      steps: [/^Two with hammer \(alt\)/, ...compareSteps],
      primaryAction: openButton,
    },
    {
      name: 'compare-picker',
      steps: [SAMPLE_ROW, ...compareSteps],
      primaryAction: compare.showAll,
    },
    {
      name: 'compare-nothing',
      query: 'sample=1',
      steps: [GENERATED_ROW, ...compareSteps],
      primaryAction: common.duplicate,
    },
    {
      name: 'compare-identical',
      steps: [/^Opening end/, common.menu, common.duplicate, ...compareSteps],
      primaryAction: openButton,
    },
    {
      name: 'compare-longest',
      query: 'sample=10',
      steps: [GENERATED_ROW, ...compareSteps, /^Situation 2:/],
      primaryAction: openButton,
    },
  ];
}
