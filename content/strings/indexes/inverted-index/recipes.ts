export const RECIPES = [
  'mąka jajka mleko',
  'jajka mleko masło',
  'mąka ser cebula',
  'ser jajka cukier masło',
  'mąka masło cukier jajka',
  'ser mąka jajka',
];
