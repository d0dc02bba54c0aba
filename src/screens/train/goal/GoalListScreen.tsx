export function GoalListScreen(): null {
  return null;
}
