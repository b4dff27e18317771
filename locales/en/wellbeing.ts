export const wellbeing = {
  waterUnit: 'ml',
  waterGoal: 'of {{goal}} ml water',
  waterSummary: '{{amount}} of {{goal}} ml water. Edit goal',
  addWater: '+{{amount}} ml',
  undoWater: 'Undo {{amount}} ml',
  waterLimit:
    '{{limit}} ml is the most you can log in a day. Drinking more than that can be harmful.',
  goalTitle: 'Daily water goal',
  goalLabel: 'Goal in ml',
  goalRange: 'Choose between {{min}} and {{max}} ml.',
  moodTitle: 'How are you feeling?',
  moodSaved: 'Saved',
  moods: { drained: 'Drained', low: 'Low', okay: 'Okay', good: 'Good', great: 'Great' },
  addNote: 'Add a note',
  noteTitle: 'What’s on your mind?',
  noteLabel: 'Note',
};
