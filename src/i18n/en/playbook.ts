export default {
  title: 'Playbook',
  browse: 'Browse the playbook',
  group: {hammer: 'Hammer', noHammer: 'No hammer', doubles: 'Doubles'},
  add: 'Add to my book',
  added: 'Added to your book',
  openCopy: 'Open my copy',
  entries: {
    cornerGuard: {
      title: 'Corner guard',
      summary: 'Keep the middle open and build cover on the wing.',
      explanation:
        'Leave their stone for now and put up a corner guard. They may not remove it before the sixth stone, so it gives you somewhere to hide a second counter while the four-foot stays open for your last rock.',
      miss: 'Heavy: in the rings it can be hit',
    },
    aroundTheCorner: {
      title: 'Around the corner',
      summary: 'Bury a counter behind your corner guard.',
      explanation:
        'Two down, you need a stone that survives. Come around the guard and stop above the tee line, where it counts and they can neither hit it nor freeze to it for shot.',
      miss: 'Deep: behind the tee it offers a freeze',
    },
    splitTheHouse: {
      title: 'Split the house',
      summary: 'Two counters, level and far apart, leave no double.',
      explanation:
        'Draw to the open side, level with your first stone, to lie two. They can remove only one at a time. Answer each hit with a hit and stay, and you score two.',
      miss: 'Close or staggered, which leaves a double',
    },
    tiedComingHome: {
      title: 'Tied coming home',
      summary: 'Clear the center and keep the four-foot for last rock.',
      explanation:
        'One point wins, and the sixth stone is the first that may remove a guard. Peel the long one and roll out. You still lie shot, with one guard fewer between you and the button.',
      miss: 'A nose hit, which leaves a guard',
    },
    blankOrTakeOne: {
      title: 'Blank or take one',
      summary: 'Hit and roll out to carry the hammer into the last end.',
      explanation:
        'Tied with hammer in the last end is worth more than one up without it. Hit half of the stone with plenty of weight, so that both leave the house and the end is blanked.',
      miss: 'Too thick: staying for one',
    },
    facingThree: {
      title: 'Facing three',
      summary: 'When no hit scores, draw for one.',
      explanation:
        'Their stones are spread out and none guards the middle. A draw to the four-foot takes one. Throw it a touch light and leave the rest to the sweepers, who cannot slow a heavy stone.',
      miss: 'Heavy: sliding through gives up three',
    },
    freeze: {
      title: 'The freeze',
      summary: 'Use their stones behind the tee as backing.',
      explanation:
        'Hitting would empty the house when you need stones in it. Freeze to their shot rock instead. You lie one, and a hit on your stone passes straight into theirs.',
      miss: 'Heavy: bumping and rolling open',
    },
    runback: {
      title: 'The runback',
      summary: 'Drive your own guard onto a buried shot rock.',
      explanation:
        'Their stone is covered, but the cover is yours and it is tight to the house. Hit it on the nose to run it back. Their stone goes out, your guard takes its place, and you lie two.',
      miss: 'Missing their stone and guarding it again',
    },
    centerGuard: {
      title: 'Center guard',
      summary: 'Without hammer, bring the play to the middle.',
      explanation:
        'A steal needs the way to the button closed. Start with a guard on the center line, where the no-tick rule also protects it, and come around it with your next stone.',
      miss: 'Off the center line, where it can be ticked',
    },
    aroundTheCenter: {
      title: 'Around the center',
      summary: 'Be first behind your center guard.',
      explanation:
        'Ignore their corner guard and come around to the top of the four-foot. Buried above the tee line, your stone is shot and blocks their draw to the button.',
      miss: 'Behind the tee line',
    },
    oneUpWithout: {
      title: 'One up without',
      summary: 'Hold the top four-foot, then clear the corners.',
      explanation:
        'Giving up two loses the game. Bury a stone at the top of the four-foot so that they must deal with the middle, then peel their corner guard from the seventh stone on.',
      miss: 'Deep: it becomes their backing',
    },
    mustSteal: {
      title: 'Must steal',
      summary: 'A second center guard is worth more than shot rock.',
      explanation:
        'They need only one, so an open house loses. Leave their stone and add a long center guard, well away from the first. They will need two stones to clear both.',
      miss: 'Close enough for a double peel',
    },
    double: {
      title: 'The double',
      summary: 'Two staggered stones can both go.',
      explanation:
        'They lie two with hammer. Hit about a third of the top stone, on the inside, and the shooter crosses onto the second. Both go out and you lie shot.',
      miss: 'Too thin: the top stone stays',
    },
    protectALead: {
      title: 'Protect a lead',
      summary: 'Three up, take away their cover.',
      explanation:
        'Only a big end can hurt you, and a big end needs guards. Peel the one that covers their stone and roll out. You still lie two, and their counter is open for your next hit.',
      miss: 'Jamming it on your own stones',
    },
    doublesOpening: {
      title: 'Doubles opening',
      summary: 'Win the top of the button with the first stone.',
      explanation:
        'Nothing may be removed before the fourth stone, so the first position matters most. Come around to the top of the button. You lie shot, with their stone behind you as backing.',
      miss: 'Heavy: it gives them the top of the button',
    },
    powerPlayDefense: {
      title: 'Power-play defense',
      summary: 'Move your guard from the wing to the middle.',
      explanation:
        'The corner guard is yours, and it is all that hides their stone. Tick it thinly on the outside. It slides toward the center and stays in play, and their stone is left in the open.',
      miss: 'Removing any stone, which is a violation',
    },
  },
};
