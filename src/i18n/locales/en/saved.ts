export const saved = {
  title: 'Saved places',
  emptyTitle: 'Nothing saved yet',
  emptyBody: 'Tap Save on a card to keep a place for another day.',
  privacyNote: 'Your saved places stay on this phone only.',
  swipeHint: 'Swipe left to remove a place.',
  remove: 'Remove',
  removed: (name: string) => `Removed ${name}`,
  undo: 'Undo',
};
