export default {
  broom: {
    centerLine: 'Broom on the center line',
    buttonEdge: 'Broom at the edge of the button, %{side}',
    fourFootMiddle: 'Broom in the middle of the four-foot, %{side}',
    fourFootEdge: 'Broom at the edge of the four-foot, %{side}',
    eightFootMiddle: 'Broom in the middle of the eight-foot, %{side}',
    eightFootEdge: 'Broom at the edge of the eight-foot, %{side}',
    twelveFootMiddle: 'Broom in the middle of the twelve-foot, %{side}',
    twelveFootEdge: 'Broom at the edge of the twelve-foot, %{side}',
    outside: 'Broom %{centimeters} cm outside the twelve-foot, %{side}',
  },
  shot: {
    hogToHog: 'about %{time} hog to hog',
    noseHit: 'On the nose',
    thickness: 'Hits %{percentage} of the stone, on the %{side}',
    shooterLeaves: 'The shooter leaves the sheet',
    estimate: 'Estimate',
    estimateNote:
      'Paths and results are estimates. They leave out sweeping, picks and falls.',
    warning: {
      wreck: 'Wrecks on another stone before the target. Try the other turn.',
      unreachable: 'Goes out of play before it reaches the target.',
      noContact: 'Hits nothing and leaves the sheet.',
    },
    violation: {
      freeGuardZone:
        'Free guard zone rule: stones 1 to 5 may not remove an opposing guard. The shooter comes off and the stones go back.',
      noTick:
        'No-tick rule: stones 1 to 5 may not move an opposing guard off the center line or out of the zone. The shooter comes off and the stones go back, unless the other team leaves them.',
      mixedDoubles:
        'Mixed doubles rule: stones 1 to 3 may not remove any stone. The shooter comes off and the stones go back.',
    },
    kind: {
      draw: {
        button: 'Draw to the button',
        fourFoot: 'Draw to the four-foot',
        eightFoot: 'Draw to the eight-foot',
        twelveFoot: 'Draw to the twelve-foot',
        biter: 'Draw for a biter',
      },
      drawOutside: 'Draw beside the house',
      centerGuard: 'Center guard',
      cornerGuard: 'Corner guard',
      comeAround: 'Come-around',
      freeze: 'Freeze',
      throwThrough: 'Throw through',
      tapBack: 'Tap back',
      raise: 'Raise',
      tick: 'Tick',
      hitAndStay: 'Hit and stay',
      hitAndRoll: 'Hit and roll',
      hitAndRollOut: 'Hit and roll out',
      peel: 'Peel',
      doublePeel: 'Double peel',
      runback: 'Runback',
      doubleTakeout: 'Double takeout',
      tripleTakeout: 'Triple takeout',
      multipleTakeout: 'Multiple takeout',
      ownTakeout: 'Clear own stone',
    },
  },
};
