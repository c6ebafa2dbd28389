export default {
  skill: {
    title: 'Skill level',
    question: 'Who is throwing?',
    estimate: '%{level} · estimate',
    level: {club: 'Club', competitive: 'Competitive', elite: 'Elite'},
    description: {
      club: 'Draws stop about 90 cm from the target, and about 6 open takeouts in 10 are made.',
      competitive:
        'Draws stop about 50 cm from the target, and about 8 open takeouts in 10 are made.',
      elite:
        'Draws stop about 25 cm from the target, and over 9 open takeouts in 10 are made.',
    },
  },
  odds: {
    title: 'Count after this rock',
    computing: 'Throwing 1,000 rocks…',
    waiting: 'Pause to see the odds of this rock.',
    successRate: 'Comes off as called: %{percentage}',
    violationRate: 'Breaks a rule: %{percentage}',
  },
  misses: {
    kind: {heavy: 'Heavy', light: 'Light', wide: 'Wide', narrow: 'Narrow'},
    costliest: 'Costliest',
    text: '%{name}: leaves %{result}',
    use: 'Make “%{name}” the miss to avoid',
    saved: 'Miss to avoid saved',
    replace: 'Replace',
    replaceTitle: 'Replace the miss to avoid?',
    replaceMessage: '“%{existingText}” will become “%{missText}”.',
  },
  win: {
    title: 'Our win chance',
    askHammer: 'Who has the hammer?',
    result: {
      takeThree: 'Take three',
      takeTwo: 'Take two',
      takeOne: 'Take one',
      blank: 'Blank',
      giveUpSteal: 'Give up a steal',
      stealTwo: 'Steal two',
      stealOne: 'Steal one',
      forceOne: 'Force them to one',
      giveUpTwo: 'Give up two',
    },
    verdict: {
      blank: 'A blank is better than taking one.',
      takeOne: 'Taking one is better than a blank.',
      equal: 'A blank and one point are worth about the same.',
    },
    source:
      '%{percentage} at the start of this end. Estimated from championship games.',
  },
  ideas: {
    label: 'Idea %{letter}',
    computing: 'Trying both turns at every weight…',
    winChance: 'wins %{percentage}',
    insert: 'Add idea %{letter} to the call sheet',
    inserted: 'Added as call %{number}',
    rankedByCount:
      'For %{color}, ranked by the average count after this rock. The reply is not considered.',
    rankedByWinChance: 'For %{color}’s last rock, ranked by win chance.',
    needsScoreboard:
      'For %{color}, ranked by the average count. Ranking by win chance needs the hammer and the game length.',
    needsStoneNumber:
      'Guard rules and last-stone ranking need the next stone number. Set it in Details.',
    none: 'No shot helps from here. Throwing it through keeps the house as it is.',
    endComplete: 'Every stone of this end has been thrown.',
    noStonesLeft: '%{color} has no stones left to throw.',
  },
};
