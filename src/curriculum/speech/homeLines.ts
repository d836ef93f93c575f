export const HOME_LINES = {
  'home.firstVisit': 'Hello! I’m Pim. Tap the map, and let’s go on an adventure!',
  'home.welcome.1': 'Hello, friend! What shall we play?',
  'home.welcome.2': 'There you are! Which picture will you tap?',
  'home.welcome.3': 'I love thinking with you. Where shall we go?',
  'home.welcome.4': 'I’m ready! What would you like to do?',
  'home.pickProfile': 'Who’s playing? Tap your Pim!',
  'settings.voiceSample': 'Hello! I’m Pim. Let’s play!',
  'gate.welcome': 'This part is for grown-ups. Tap the arrow to go back.',
  'error.retry': 'Oops, I got in a muddle. Tap the green button to try again.',
};
