export default {
  title: 'Guide de jeu',
  browse: 'Parcourir le guide de jeu',
  group: {hammer: 'Marteau', noHammer: 'Sans marteau', doubles: 'Double'},
  add: 'Ajouter au carnet',
  added: 'Ajoutée à votre carnet',
  openCopy: 'Ouvrir ma copie',
  entries: {
    cornerGuard: {
      title: 'Garde de coin',
      summary: 'Gardez le centre ouvert et créez un abri sur le côté.',
      explanation:
        'Laissez leur pierre pour l’instant et placez une garde de coin. Ils ne peuvent pas la sortir avant la sixième pierre : vous pourrez y cacher un deuxième point, et le 4 pieds reste ouvert pour votre dernière pierre.',
      miss: 'Pesant : dans la maison, elle peut être sortie',
    },
    aroundTheCorner: {
      title: 'Derrière le coin',
      summary: 'Cachez un point derrière votre garde de coin.',
      explanation:
        'Avec deux points de retard, il vous faut une pierre qui dure. Contournez la garde et arrêtez devant la ligne du T : elle compte, et ils ne peuvent ni la frapper ni prendre le point par un gel.',
      miss: 'Trop loin : derrière le T, elle offre un gel',
    },
    splitTheHouse: {
      title: 'Séparer la maison',
      summary: 'Deux points éloignés, à la même hauteur : pas de double.',
      explanation:
        'Placez du côté ouvert, à la hauteur de votre première pierre, pour compter deux. Ils ne peuvent en sortir qu’une à la fois. Répondez à chaque sortie en frappant et en restant, et vous marquez deux.',
      miss: 'Trop près ou décalée, ce qui laisse un double',
    },
    tiedComingHome: {
      title: 'Égalité au dernier bout',
      summary: 'Dégagez le centre et gardez le 4 pieds pour la fin.',
      explanation:
        'Un point suffit, et la sixième pierre est la première qui peut sortir une garde. Nettoyez la plus longue et roulez hors jeu. Vous comptez toujours, avec une garde de moins devant le bouton.',
      miss: 'Sur le nez, ce qui laisse une garde',
    },
    blankOrTakeOne: {
      title: 'Bout blanc ou un point',
      summary: 'Frappez et sortez pour garder le marteau au dernier bout.',
      explanation:
        'Au dernier bout, l’égalité avec le marteau vaut plus qu’un point d’avance sans lui. Frappez la moitié de la pierre avec beaucoup de pesanteur : les deux quittent la maison et le bout est blanc.',
      miss: 'Trop plein : rester pour un point',
    },
    facingThree: {
      title: 'Face à trois',
      summary: 'Quand aucune sortie ne marque, placez pour un.',
      explanation:
        'Leurs pierres sont dispersées et aucune ne protège le centre. Un placement au 4 pieds marque un point. Lancez un peu léger et laissez le reste aux balayeurs, qui ne peuvent pas ralentir une pierre pesante.',
      miss: 'Pesant : passer tout droit concède trois',
    },
    freeze: {
      title: 'Le gel',
      summary: 'Appuyez-vous sur leurs pierres derrière le T.',
      explanation:
        'Une sortie viderait la maison alors qu’il vous y faut des pierres. Gelez plutôt sur leur pierre marquante. Vous comptez un, et un coup sur votre pierre passe directement dans la leur.',
      miss: 'Pesant : pousser et rouler à découvert',
    },
    runback: {
      title: 'La montée-sortie',
      summary: 'Envoyez votre garde sur une pierre cachée.',
      explanation:
        'Leur pierre est protégée, mais la garde est à vous et près de la maison. Frappez-la sur le nez. Leur pierre sort, votre garde prend sa place, et vous comptez deux.',
      miss: 'Rater leur pierre et la protéger de nouveau',
    },
    centerGuard: {
      title: 'Garde centrale',
      summary: 'Sans le marteau, amenez le jeu au centre.',
      explanation:
        'Pour voler, il faut fermer le chemin du bouton. Commencez par une garde sur la ligne de centre, d’où ils ne peuvent pas encore l’écarter, puis contournez-la avec votre prochaine pierre.',
      miss: 'Hors de la ligne de centre, où elle peut être écartée',
    },
    aroundTheCenter: {
      title: 'Derrière le centre',
      summary: 'Soyez les premiers derrière votre garde centrale.',
      explanation:
        'Ignorez leur garde de coin et contournez la vôtre jusqu’à l’avant du 4 pieds. Cachée devant la ligne du T, votre pierre compte et bloque leur placement au bouton.',
      miss: 'Derrière la ligne du T',
    },
    oneUpWithout: {
      title: 'Un point d’avance',
      summary: 'Tenez l’avant du 4 pieds, puis nettoyez les coins.',
      explanation:
        'Concéder deux points fait perdre la partie. Cachez une pierre à l’avant du 4 pieds pour les forcer à jouer au centre, puis nettoyez leur garde de coin dès la septième pierre.',
      miss: 'Trop loin : elle leur sert d’appui',
    },
    mustSteal: {
      title: 'Il faut voler',
      summary: 'Une deuxième garde centrale vaut plus que le point.',
      explanation:
        'Un seul point leur suffit : une maison ouverte fait perdre. Laissez leur pierre et ajoutez une longue garde centrale, loin de la première. Il leur faudra deux pierres pour les nettoyer.',
      miss: 'Assez près pour un double nettoyage',
    },
    double: {
      title: 'La double sortie',
      summary: 'Deux pierres décalées peuvent sortir ensemble.',
      explanation:
        'Ils comptent deux avec le marteau. Frappez environ le tiers de la pierre avant, à l’intérieur : la vôtre traverse vers la seconde. Les deux sortent et vous comptez.',
      miss: 'Trop mince : la pierre avant reste',
    },
    protectALead: {
      title: 'Protéger une avance',
      summary: 'Avec trois points d’avance, enlevez leurs abris.',
      explanation:
        'Seul un gros bout peut vous nuire, et un gros bout exige des gardes. Nettoyez celle qui protège leur pierre et roulez hors jeu. Vous comptez toujours deux, et leur pierre est à découvert.',
      miss: 'La coincer sur vos propres pierres',
    },
    doublesOpening: {
      title: 'Ouverture en double',
      summary: 'Prenez l’avant du bouton dès la première pierre.',
      explanation:
        'Aucune sortie n’est permise avant la quatrième pierre : la première position est donc la plus importante. Contournez la garde jusqu’à l’avant du bouton. Vous comptez, avec leur pierre comme appui.',
      miss: 'Pesant : vous leur laissez l’avant du bouton',
    },
    powerPlayDefense: {
      title: 'Contre le jeu de puissance',
      summary: 'Déplacez votre garde du côté vers le centre.',
      explanation:
        'La garde de coin est à vous, et elle seule cache leur pierre. Effleurez-la à l’extérieur. Elle glisse vers le centre et reste en jeu, et leur pierre se retrouve à découvert.',
      miss: 'Sortir une pierre, ce qui est une infraction',
    },
  },
};
