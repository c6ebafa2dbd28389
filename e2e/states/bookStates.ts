import {dragPointer, getButton, getCenter} from '../support';
import {
  fillField,
  SAMPLE_ROW,
  selectOption,
  waitForText,
  type AppState,
  type Step,
  type Texts,
} from './types';

const swipeSampleRow: Step = async page => {
  const row = getButton(page, SAMPLE_ROW);
  await row.hover();
  const {x, y} = await getCenter(row);
  await dragPointer(page, {x: x + 100, y}, {x: x - 100, y});
};

export function listBookStates({
  app,
  common,
  fields,
  game,
  situationList,
}: Texts): AppState[] {
  const {newSituation, create, acknowledgeNotice} = situationList;
  return [
    {
      name: 'app-launch',
      query: 'sample=200&slow=read',
      steps: [waitForText(app.loading)],
    },
    {
      name: 'app-load-error',
      query: 'fail=list',
      steps: [],
      primaryAction: common.retry,
    },
    {
      name: 'app-unexpected-error',
      query: 'fail=dialog',
      steps: [newSituation, waitForText(app.errorTitle)],
    },
    {
      name: 'book-first-launch',
      query: '',
      steps: [],
      primaryAction: newSituation,
    },
    {name: 'book', steps: [acknowledgeNotice], primaryAction: newSituation},
    {
      name: 'book-longest',
      query: 'sample=10',
      steps: [acknowledgeNotice],
      primaryAction: newSituation,
    },
    {
      name: 'book-damaged',
      query: 'sample=damaged',
      steps: [acknowledgeNotice],
      primaryAction: common.dismiss,
    },
    {
      name: 'book-no-results',
      steps: [acknowledgeNotice, fillField(situationList.search, 'zamboni')],
      primaryAction: situationList.clearSearch,
    },
    {name: 'book-swiped', steps: [acknowledgeNotice, swipeSampleRow]},
    {
      name: 'book-delete',
      steps: [
        page => getButton(page, SAMPLE_ROW).click({delay: 900}),
        common.delete,
      ],
      primaryAction: common.delete,
    },
    {
      name: 'new-situation-doubles',
      steps: [
        newSituation,
        selectOption(game.discipline.mixedDoubles),
        selectOption(situationList.formation.powerPlayLeft),
      ],
      primaryAction: create,
    },
    {name: 'new-situation', steps: [newSituation], primaryAction: create},
    {
      name: 'new-situation-error',
      steps: [newSituation, fillField(fields.title, '')],
      primaryAction: create,
    },
  ];
}
