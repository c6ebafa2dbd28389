import {getButton, getCenter, getPagePoint, startDrag} from '../support';
import {
  fillField,
  GENERATED_ROW,
  SAMPLE_ROW,
  selectTab,
  waitForText,
  type AppState,
  type Step,
  type Texts,
} from './types';

// Touch areas overlap on a small board, where the board itself picks the nearest stone.
function pressShotRock(delay: number): Step {
  return page => getButton(page, /, 52\scm/).click({delay, force: true});
}

const startReordering: Step = async page => {
  const handle = page.getByTestId('drag-handle').nth(1);
  await handle.hover();
  const {x, y} = await getCenter(handle);
  await startDrag(page, {x, y}, {x, y: y - 50}, 300);
};

export function listHouseStates({
  app,
  color,
  common,
  house,
  situationList,
}: Texts): AppState[] {
  const addRed = `+ ${color.red}`;
  return [
    {name: 'house', steps: [SAMPLE_ROW], primaryAction: addRed},
    {
      name: 'house-empty',
      steps: [situationList.newSituation, situationList.create],
      primaryAction: addRed,
    },
    {
      name: 'house-zoomed',
      steps: [SAMPLE_ROW, house.zoomIn],
      primaryAction: house.zoomOut,
    },
    {name: 'house-flipped', steps: [SAMPLE_ROW, house.flipTo.throwerView]},
    {
      name: 'house-protected',
      steps: [/^Steal in the extra/],
      primaryAction: addRed,
    },
    {
      name: 'house-impossible',
      steps: [/^Steal in the extra/, addRed],
      primaryAction: addRed,
    },
    {
      name: 'house-dragging',
      steps: [
        SAMPLE_ROW,
        async page =>
          startDrag(
            page,
            await getCenter(getButton(page, addRed)),
            await getPagePoint(page, {x: -0.2, y: 0.4}),
          ),
      ],
    },
    {
      name: 'house-measure',
      steps: [/^Take one or blank/],
      primaryAction: addRed,
    },
    {
      name: 'house-longest',
      query: 'sample=10',
      steps: [GENERATED_ROW],
      primaryAction: house.clear,
    },
    {
      name: 'house-selected',
      steps: [SAMPLE_ROW, pressShotRock(0), house.markCandidate],
      primaryAction: addRed,
    },
    {
      name: 'house-stone-menu',
      steps: [SAMPLE_ROW, pressShotRock(900)],
      primaryAction: common.delete,
    },
    {
      name: 'house-clear',
      steps: [SAMPLE_ROW, house.clear],
      primaryAction: house.clear,
    },
    {
      name: 'editor-menu',
      steps: [SAMPLE_ROW, common.menu],
      primaryAction: common.delete,
    },
    {
      name: 'editor-retrying',
      query: 'sample&fail=write',
      steps: [SAMPLE_ROW, addRed, waitForText(app.saveRetrying)],
    },
    {
      name: 'editor-save-warning',
      query: 'sample&fail=write',
      steps: [SAMPLE_ROW, addRed, waitForText(app.saveWarning)],
      primaryAction: common.retry,
    },
  ];
}

export function listCallStates({
  call,
  callForm,
  common,
  editor,
  fields,
}: Texts): AppState[] {
  const callsTab = selectTab(editor.tab.calls);
  const firstCall = new RegExp(`^${call.number.replace('%{number}', '1')},`);
  return [
    {name: 'calls', steps: [SAMPLE_ROW, callsTab], primaryAction: call.add},
    {name: 'calls-reordering', steps: [SAMPLE_ROW, callsTab, startReordering]},
    {
      name: 'calls-empty',
      steps: [/^Opening end/, callsTab],
      primaryAction: call.add,
    },
    {
      name: 'calls-no-target',
      steps: [
        /^Opening end/,
        callsTab,
        call.add,
        fillField(fields.purpose, 'Top four'),
        callForm.save,
      ],
      primaryAction: call.add,
    },
    {
      name: 'calls-longest',
      query: 'sample=10',
      steps: [GENERATED_ROW, callsTab],
      primaryAction: editor.brief,
    },
    {
      name: 'call-form',
      steps: [SAMPLE_ROW, callsTab, firstCall],
      primaryAction: callForm.save,
    },
    {
      name: 'call-form-errors',
      steps: [
        SAMPLE_ROW,
        callsTab,
        call.add,
        fillField(fields.missToAvoid, 'heavy '.repeat(40)),
        callForm.save,
      ],
      primaryAction: callForm.save,
    },
    {
      name: 'call-form-discard',
      steps: [
        SAMPLE_ROW,
        callsTab,
        call.add,
        fillField(fields.purpose, 'Guard'),
        common.close,
      ],
      primaryAction: common.discard,
    },
  ];
}

export function listDetailsStates({
  app,
  common,
  editor,
  fields,
}: Texts): AppState[] {
  const detailsTab = selectTab(editor.tab.details);
  const primaryAction = editor.brief;
  return [
    {name: 'details', steps: [SAMPLE_ROW, detailsTab], primaryAction},
    {
      name: 'details-text-errors',
      steps: [
        SAMPLE_ROW,
        detailsTab,
        fillField(fields.opponent, 'Club '.repeat(20)),
        fillField(fields.title, ''),
      ],
      primaryAction,
    },
    {
      name: 'editor-missing',
      steps: [
        SAMPLE_ROW,
        detailsTab,
        fillField(fields.opponent, 'Club '.repeat(20)),
        common.menu,
        common.delete,
        common.delete,
      ],
      primaryAction: app.backToBook,
    },
    {
      name: 'details-number-error',
      steps: [SAMPLE_ROW, detailsTab, fillField(fields.ownScore, '45')],
      primaryAction,
    },
    {
      name: 'details-longest',
      query: 'sample=10',
      steps: [GENERATED_ROW, detailsTab, waitForText('1000/1000')],
      primaryAction,
    },
  ];
}
